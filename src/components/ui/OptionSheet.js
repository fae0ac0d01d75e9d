import { CheckMark } from './CheckMark';
import { ListItem } from './ListItem';
import { Sheet } from './Sheet';
import { useSelectionHandler } from './useSelectionHandler';

/** A single choice among `options`, each `{ value, label, description?, icon?, leading? }`. */
export function OptionSheet({ isVisible, title, options, value, onChange, onClose }) {
  const selectValue = useSelectionHandler(selectedValue => {
    onClose();
    onChange(selectedValue);
  });

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      {options.map(option => (
        <ListItem
          key={String(option.value)}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          title={option.label}
          subtitle={option.description}
          icon={option.icon}
          leading={option.leading}
          trailing={<CheckMark isChecked={option.value === value} />}
          onPress={() => selectValue(option.value)}
        />
      ))}
    </Sheet>
  );
}
