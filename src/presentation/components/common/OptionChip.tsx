import { type ReactElement, useState } from 'react';
import { Chip } from './Chip';
import { OptionSheet, type OptionSheetProps } from './OptionSheet';

interface OptionChipProps<Value> extends Omit<OptionSheetProps<Value>, 'onClose'> {
  label: string;
  isSelected?: boolean;
}

/** A chip that opens an OptionSheet. */
export function OptionChip<Value>({
  label,
  isSelected,
  ...sheetProps
}: OptionChipProps<Value>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Chip
        kind="menu"
        label={label}
        isSelected={isSelected}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <OptionSheet {...sheetProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
