import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getBaseMarker } from '../../../domain/palettes/paletteRules';
import { useCatalog } from '../../hooks/useCollection';
import { Chip } from '../common/Chip';
import { ScrollContent } from '../common/ScrollContent';
import { Sheet } from '../common/Sheet';
import { getSourceLabel } from './paletteLabels';
import { SchemeList } from './SchemeList';
import type { PaletteEditorState } from './usePaletteEditor';

interface SchemeChipProps {
  editor: PaletteEditorState;
}

/** Switches to another scheme around the same base marker. Renders nothing for other palettes. */
export function SchemeChip({
  editor: { palette, applyEdit },
}: SchemeChipProps): ReactElement | null {
  const { t } = useTranslation();
  const base = getBaseMarker(palette, useCatalog());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!base) {
    return null;
  }
  return (
    <>
      <Chip
        kind="menu"
        isSelected
        label={getSourceLabel(t, palette)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('palettes.picker.title')} onClose={() => setIsSheetOpen(false)}>
          <ScrollContent>
            <SchemeList
              palette={palette}
              base={base}
              onSelect={(scheme, preview) => {
                setIsSheetOpen(false);
                if (scheme !== palette.scheme) {
                  applyEdit(preview);
                }
              }}
            />
          </ScrollContent>
        </Sheet>
      )}
    </>
  );
}
