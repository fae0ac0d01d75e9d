import { StyleSheet } from 'react-native';

import { useStyles } from '../../theme';
import { ListCard } from './ListCard';
import { ListItem } from './ListItem';
import { SwitchIndicator } from './SwitchIndicator';
import { useSelectionHandler } from './useSelectionHandler';

/** A card whose whole surface toggles `value`. */
export function SwitchField({ label, description, value, onChange }) {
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
        trailing={<SwitchIndicator isOn={value} />}
      />
    </ListCard>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    card: { paddingVertical: spacing.sm },
  });
