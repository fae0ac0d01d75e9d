import { useTranslation } from 'react-i18next';

import { ClubLogo } from '../../../components/ClubLogo';
import { IconTile, LabeledControl, RadioList, SegmentedTabs } from '../../../components/ui';
import { DRAW } from './resultValues';

// A longer club name would wrap in a third of the screen's width.
const MAX_SEGMENT_LABEL_LENGTH = 14;

function buildClubOption(club) {
  return { value: club.id, label: club.name, leading: <ClubLogo club={club} /> };
}

export function WinnerField({ match: { homeClub, awayClub }, value, onChange, error }) {
  const { t } = useTranslation();
  const label = t('matches.result.winner');
  const options = [
    buildClubOption(homeClub),
    {
      value: DRAW,
      label: t('matches.result.draw'),
      leading: <IconTile icon="equal" tone="neutral" />,
    },
    buildClubOption(awayClub),
  ];

  if (options.some(option => option.label.length > MAX_SEGMENT_LABEL_LENGTH)) {
    return (
      <RadioList label={label} options={options} value={value} error={error} onChange={onChange} />
    );
  }

  return (
    <LabeledControl label={label} error={error}>
      <SegmentedTabs role="radio" options={options} value={value} onChange={onChange} />
    </LabeledControl>
  );
}
