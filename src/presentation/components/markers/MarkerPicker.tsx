import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { Footer } from '../common/Footer';
import { Sheet } from '../common/Sheet';
import { MarkerPickerGrid, type MarkerPickerGridProps } from './MarkerPickerGrid';

interface MarkerPickerProps extends MarkerPickerGridProps {
  title: string;
  /** Keeps the sheet open after a tap, with a Done button. The caller toggles `selectedIds`. */
  isMultiSelect?: boolean;
  onClose: () => void;
}

/** A searchable sheet for choosing markers. */
export function MarkerPicker({
  title,
  isMultiSelect,
  onClose,
  onSelect,
  ...gridProps
}: MarkerPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose} isFullHeight>
      <MarkerPickerGrid
        {...gridProps}
        onSelect={marker => {
          if (!isMultiSelect) {
            onClose();
          }
          onSelect(marker);
        }}
      />
      {isMultiSelect && (
        <Footer>
          <Button
            flex={1}
            label={t('markers.picker.done', { count: gridProps.selectedIds?.length ?? 0 })}
            onPress={onClose}
          />
        </Footer>
      )}
    </Sheet>
  );
}
