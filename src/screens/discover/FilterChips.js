import { Chip, DropdownChip } from '../../components/ui';

export function ToggleFilterChip({ search, name, label }) {
  const isSelected = Boolean(search.filters[name]);

  return (
    <Chip
      label={label}
      isSelected={isSelected}
      onPress={() => search.setFilter(name, !isSelected)}
    />
  );
}

export function OptionFilterChip({ search, name, title, anyLabel, options }) {
  const value = search.filters[name];
  const selectedOption = options.find(option => option.value === value);

  return (
    <DropdownChip
      isSelected={Boolean(selectedOption)}
      label={selectedOption?.label ?? title}
      title={title}
      options={[{ value: undefined, label: anyLabel }, ...options]}
      value={value}
      onChange={nextValue => search.setFilter(name, nextValue)}
    />
  );
}
