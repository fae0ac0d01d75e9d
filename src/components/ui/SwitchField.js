import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { useStyles, useTheme } from '../../theme';
import { ListCard } from './ListCard';
import { ListItem } from './ListItem';
import { useSelectionHandler } from './useSelectionHandler';

/** A card whose whole surface toggles `value`. */
export function SwitchField({ label, description, value, onChange }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const handleChange = useSelectionHandler(onChange);

  return (
    <ListCard style={styles.card}>
      <ListItem
        role="switch"
        aria-label={label}
        aria-checked={value}
        title={label}
        subtitle={description}

        onPress={() => handleChange(!value)}
        trailing={
          <View aria-hidden style={styles.indicator}>
            <Switch
              value={value}

              color={colors.switchThumb}
              thumbColor={colors.switchThumb}
              trackColor={{ true: colors.primary, false: colors.onSurfaceMuted }}
            />
          </View>
        }
      />
    </ListCard>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    card: { paddingVertical: spacing.sm },
    indicator: { pointerEvents: 'none' },
  });
