import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../theme';
import { CheckMark } from './CheckMark';
import { LabeledControl } from './LabeledControl';
import { ListCard } from './ListCard';
import { ListItem } from './ListItem';
import { useSelectionHandler } from './useSelectionHandler';

/** `option` is `{ label, description?, icon?, leading? }`. */
export function RadioListItem({ option, isChecked, onPress }) {
  return (
    <ListItem
      role="radio"
      aria-label={option.label}
      aria-checked={isChecked}
      accessibilityHint={option.description}
      title={option.label}
      subtitle={option.description}
      icon={option.icon}
      leading={option.leading}
      trailing={<CheckMark isChecked={isChecked} />}
      onPress={onPress}
    />
  );
}

/** A form field with a single choice among `options`, which have the shape of `OptionSheet`'s. */
export function RadioList({ label, options, value, error, onChange }) {
  const styles = useStyles(createStyles);
  const selectValue = useSelectionHandler(onChange);

  return (
    <LabeledControl label={label} error={error}>
      <View role="radiogroup" aria-label={label}>
        <ListCard style={error && styles.invalid}>
          {options.map(option => (
            <RadioListItem
              key={option.value}
              option={option}
              isChecked={option.value === value}
              onPress={() => selectValue(option.value)}
            />
          ))}
        </ListCard>
      </View>
    </LabeledControl>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    invalid: { borderColor: colors.error },
  });
