import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { ScrollContent } from './ScrollContent';
import { Sheet } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

export interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A sheet for choosing one value. It closes on selection. */
export function OptionSheet<Value>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollContent role="radiogroup">
        <RowGroup>
          {options.map(({ value, label, description }) => (
            <ListRow
              key={String(value)}
              role="radio"
              aria-checked={value === selectedValue}
              title={label}
              subtitle={description}
              trailing={
                value === selectedValue ? <Icon icon={Check} size={20} color="accentText" /> : null
              }
              onPress={() => {
                onClose();
                onSelect(value);
              }}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </Sheet>
  );
}
