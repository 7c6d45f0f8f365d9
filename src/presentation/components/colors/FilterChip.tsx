import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toggleItem } from '../../../domain/common/toggleItem';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { ChipGroup } from '../common/ChipGroup';
import { Footer } from '../common/Footer';
import type { Option } from '../common/OptionSheet';
import { ScrollContent } from '../common/ScrollContent';
import { Sheet } from '../common/Sheet';

interface FilterChipProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  selectedValues: readonly Value[];
  onChange: (selectedValues: Value[]) => void;
  /** How many markers the current selection shows. */
  resultCount: number;
}

/** A chip that opens a sheet of checkboxes. Each change applies at once. */
export function FilterChip<Value extends string>({
  title,
  options,
  selectedValues,
  onChange,
  resultCount,
}: FilterChipProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOptions = options.filter(({ value }) => selectedValues.includes(value));
  const label =
    selectedOptions.length > 1
      ? `${title} · ${selectedOptions.length}`
      : (selectedOptions[0]?.label ?? title);

  return (
    <>
      <Chip
        kind="menu"
        label={label}
        isSelected={selectedOptions.length > 0}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
          <ScrollContent paddingBottom="none">
            <ChipGroup>
              {options.map(option => (
                <Chip
                  key={option.value}
                  kind="checkbox"
                  label={option.label}
                  isSelected={selectedValues.includes(option.value)}
                  onPress={() => onChange(toggleItem(selectedValues, option.value))}
                />
              ))}
            </ChipGroup>
          </ScrollContent>
          <Footer>
            <Button
              flex={1}
              variant="secondary"
              label={t('common.reset')}
              onPress={() => onChange([])}
            />
            <Button
              flex={2}
              label={t('colors.showCount', { count: resultCount })}
              onPress={() => setIsSheetOpen(false)}
            />
          </Footer>
        </Sheet>
      )}
    </>
  );
}
