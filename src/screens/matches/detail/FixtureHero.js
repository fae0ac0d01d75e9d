import { useTranslation } from 'react-i18next';

import { ClubMatchup } from '../../../components/ClubMatchup';
import { StatStrip, StatusBadge } from '../../../components/ui';
import { MatchStatus } from '../../../services/api';
import { formatEntryFee } from '../../../utils/formatters';

export function FixtureHero({ match, onClubPress }) {
  const { t } = useTranslation();

  return (
    <>
      <ClubMatchup
        homeClub={match.homeClub}
        awayClub={match.awayClub}
        startAt={match.startAt}
        logoSize="xxl"
        badge={
          <StatusBadge
            label={t(`cricket.matchStatuses.${match.status}`)}
            tone={match.status === MatchStatus.SCHEDULED ? 'highlight' : 'primary'}
          />
        }
        onClubPress={onClubPress}
      />
      <StatStrip
        stats={[
          { value: match.overs, label: t('cricket.terms.overs') },
          { value: t(`cricket.ballTypes.${match.ballType}`), label: t('cricket.terms.ball') },
          { value: formatEntryFee(match.entryFeeInr), label: t('challenges.terms.entryFee') },
        ]}
      />
    </>
  );
}
