import { useState } from 'react';

import { Chip, OptionSheet } from '../../components/ui';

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

/** A chip that opens an `OptionSheet`, which gets the remaining props. */
export function DropdownChip({ label, icon, isSelected, ...sheetProps }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Chip
        isDropdown
        label={label}
        icon={icon}
        isSelected={isSelected}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet isVisible={isOpen} onClose={() => setIsOpen(false)} {...sheetProps} />
    </>
  );
}
