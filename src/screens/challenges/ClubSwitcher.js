import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClubLogo } from '../../components/ClubLogo';
import { Chip, OptionSheet } from '../../components/ui';

/** Shows the club for which the user acts, and lets them choose another of `clubs`. */
export function ClubSwitcher({ clubs, selectedClub, onChange }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hasChoice = clubs.length > 1;
  const options = clubs.map(club => ({
    value: club.id,
    label: club.name,
    description: club.locality,
    leading: <ClubLogo club={club} />,
  }));

  return (
    <>
      <Chip
        label={selectedClub.name}
        aria-label={t('challenges.clubSwitcher.label', { club: selectedClub.name })}
        leading={<ClubLogo club={selectedClub} size="xs" />}
        isDropdown={hasChoice}
        disabled={!hasChoice}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('challenges.clubSwitcher.title')}
        options={options}
        value={selectedClub.id}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
