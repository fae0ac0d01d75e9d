import { ModalSheet } from './ModalSheet';
import { RadioListItem } from './RadioList';
import { useSelectionHandler } from './useSelectionHandler';

/** A single choice among `options`, each `{ value, label, description?, icon?, leading? }`. */
export function OptionSheet({ isVisible, title, options, value, onChange, onClose }) {
  const selectValue = useSelectionHandler(selectedValue => {
    onClose();
    onChange(selectedValue);
  });

  return (
    <ModalSheet isVisible={isVisible} title={title} onClose={onClose}>
      {options.map(option => (
        <RadioListItem
          key={String(option.value)}
          option={option}
          isChecked={option.value === value}
          onPress={() => selectValue(option.value)}
        />
      ))}
    </ModalSheet>
  );
}
