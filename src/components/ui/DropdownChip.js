import { useState } from 'react';

import { Chip } from './Chip';
import { OptionSheet } from './OptionSheet';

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
