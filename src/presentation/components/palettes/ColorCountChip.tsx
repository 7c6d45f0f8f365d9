import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listColorCounts, resizePalette } from '../../../domain/palettes/resizePalette';
import { Chip } from '../common/Chip';
import { OptionSheet } from '../common/OptionSheet';
import { usePaletteContext } from './usePaletteContext';
import type { PaletteEditorState } from './usePaletteEditor';

interface ColorCountChipProps {
  editor: PaletteEditorState;
}

export function ColorCountChip({
  editor: { palette, applyEdit },
}: ColorCountChipProps): ReactElement {
  const { t } = useTranslation();
  const context = usePaletteContext();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const currentCount = palette.colors.length;

  function selectCount(colorCount: number): void {
    if (colorCount !== currentCount) {
      applyEdit(resizePalette(palette, colorCount, context));
    }
  }

  // Not an OptionChip: listColorCounts snaps up to 12 targets, so it runs only for the open sheet.
  return (
    <>
      <Chip
        kind="menu"
        label={t('markers.colorCount', { count: currentCount })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('palettes.editor.colorCount')}
          options={listColorCounts(palette, context).map(count => ({
            value: count,
            label: t('markers.colorCount', { count }),
          }))}
          selectedValue={currentCount}
          onSelect={selectCount}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
