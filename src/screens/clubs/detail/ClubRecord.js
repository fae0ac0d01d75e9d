import { useTranslation } from 'react-i18next';

import { StatStrip } from '../../../components/ui';

export function ClubRecord({ club }) {
  const { t } = useTranslation();

  return (
    <StatStrip
      stats={[
        { value: club.matchCount, label: t('clubs.detail.played') },
        { value: club.wins, label: t('cricket.outcomes.win') },
        { value: club.losses, label: t('cricket.outcomes.loss') },
        { value: club.draws, label: t('cricket.outcomes.draw') },
      ]}
    />
  );
}
