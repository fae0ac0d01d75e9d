import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

/** A single choice among `options`, each `{ value, label, icon? }`. */
export function ChoiceChips({ options, value, onChange }) {
  return (
    <ChipRow>
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
