import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClubLogo } from '../../components/ClubLogo';
import { Chip, OptionSheet, ThemedText } from '../../components/ui';
import { useStyles } from '../../theme';

/** Shows the club for which the user acts. Remaining props go to `Chip`. */
export function ClubChip({ club, ...chipProps }) {
  const { t } = useTranslation();

  return (
    <Chip
      label={club.name}
      aria-label={t('challenges.clubSwitcher.label', { club: club.name })}
      leading={<ClubLogo club={club} size="xs" />}
      {...chipProps}
    />
  );
}

/** A row in which a captain of several `clubs` chooses one. `onChange` receives its id. */
export function ClubSwitcher({ label, clubs, selectedClub, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const options = clubs.map(club => ({
    value: club.id,
    label: club.name,
    description: club.locality,
    leading: <ClubLogo club={club} />,
  }));

  return (
    <View style={styles.row}>
      <ThemedText variant="label" color="onSurfaceVariant">
        {label}
      </ThemedText>
      <View style={styles.chip}>
        <ClubChip club={selectedClub} isDropdown onPress={() => setIsSheetVisible(true)} />
      </View>
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('challenges.clubSwitcher.title')}
        options={options}
        value={selectedClub.id}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.md,
      marginVertical: -spacing.xs,
    },
    chip: { flexShrink: 1 },
  });
