import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Icon,
  LabeledControl,
  ScalingPressable,
  ThemedText,
  useSelectionHandler,
} from '../../../components/ui';
import { PlayerRole } from '../../../services/api';
import { useStyles } from '../../../theme';

const ROLE_ICONS = {
  [PlayerRole.BATTER]: 'cricket',
  [PlayerRole.BOWLER]: 'baseball',
  [PlayerRole.ALL_ROUNDER]: 'star-four-points',
  [PlayerRole.WICKETKEEPER]: 'hand-back-right',
};

export function RoleField({ value, onChange, error }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const selectRole = useSelectionHandler(onChange);
  const label = t('common.role');

  return (
    <LabeledControl label={label} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {Object.values(PlayerRole).map(playerRole => (
          <RoleOption
            key={playerRole}
            playerRole={playerRole}
            isSelected={playerRole === value}
            isInvalid={Boolean(error)}
            onPress={() => selectRole(playerRole)}
          />
        ))}
      </View>
    </LabeledControl>
  );
}

function RoleOption({ playerRole, isSelected, isInvalid, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const label = t(`cricket.roles.${playerRole}`);
  const color = isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant';

  return (
    <ScalingPressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected, isInvalid && styles.invalid]}
    >
      <Icon name={ROLE_ICONS[playerRole]} color={color} />
      <ThemedText
        variant="bodySmall"
        weight={isSelected ? 'bold' : 'semiBold'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {label}
      </ThemedText>
    </ScalingPressable>
  );
}

const createStyles = ({ colors, borderRadii, sizes, spacing }) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    option: {
      flexGrow: 1,
      flexBasis: '40%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: sizes.control,
      paddingHorizontal: spacing.md - sizes.border,
      borderWidth: sizes.border,
      borderColor: colors.outline,
      borderRadius: borderRadii.field,
      backgroundColor: colors.surface,
    },
    selected: {
      paddingHorizontal: spacing.md - sizes.activeBorder,
      borderWidth: sizes.activeBorder,
      borderColor: colors.primary,
      backgroundColor: colors.primaryContainer,
    },
    invalid: { borderColor: colors.error },
    label: { flexShrink: 1 },
  });
