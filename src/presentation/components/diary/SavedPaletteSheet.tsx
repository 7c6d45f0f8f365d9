import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Palette } from '../../../domain/entities/palette';
import { useRecords } from '../../hooks/useRecords';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ScrollContent } from '../common/ScrollContent';
import { Sheet } from '../common/Sheet';
import { SavedPaletteList } from './SavedPaletteList';

interface SavedPaletteSheetProps {
  onSelect: (palette: Palette) => void;
  onClose: () => void;
}

/** A sheet for choosing a saved palette. It closes on selection. */
export function SavedPaletteSheet({ onSelect, onClose }: SavedPaletteSheetProps): ReactElement {
  const { t } = useTranslation();
  const hasPalettes = useRecords('palettes').size > 0;

  function selectPalette(palette: Palette): void {
    onClose();
    onSelect(palette);
  }

  return (
    <Sheet title={t('diary.palettes.open')} onClose={onClose} isFullHeight={hasPalettes}>
      {hasPalettes ? (
        <SavedPaletteList onSelect={selectPalette} />
      ) : (
        <ScrollContent>
          <EmptyState
            title={t('diary.palettes.emptyTitle')}
            message={t('diary.palettes.emptyMessage')}
          >
            <Button label={t('diary.palettes.backToEntry')} onPress={onClose} />
          </EmptyState>
        </ScrollContent>
      )}
    </Sheet>
  );
}
