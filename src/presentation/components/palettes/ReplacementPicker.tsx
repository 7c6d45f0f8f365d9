import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { resolveMarker } from '../../../domain/catalog/resolveMarker';
import { applyScheme } from '../../../domain/palettes/createPalette';
import { replaceColor } from '../../../domain/palettes/editPalette';
import { getReferenceLab, listUnusedMarkers } from '../../../domain/palettes/replacements';
import { MarkerPicker } from '../markers/MarkerPicker';
import { usePaletteContext } from './usePaletteContext';
import type { PaletteEditorState } from './usePaletteEditor';

interface ReplacementPickerProps {
  editor: PaletteEditorState;
  colorIndex: number;
  onClose: () => void;
}

/** Replaces one colour. Replacing the base marker rebuilds the scheme around the new one. */
export function ReplacementPicker({
  editor: { palette, applyEdit },
  colorIndex,
  onClose,
}: ReplacementPickerProps): ReactElement {
  const { t } = useTranslation();
  const context = usePaletteContext();
  const unusedMarkers = useMemo(() => listUnusedMarkers(palette, context), [palette, context]);
  const { scheme, baseMarkerId, colors } = palette;
  const color = colors[colorIndex];

  if (scheme && color.markerId === baseMarkerId) {
    return (
      <MarkerPicker
        title={t('palettes.picker.changeBase')}
        markers={context.usableMarkers}
        selectedIds={[baseMarkerId]}
        onSelect={base => applyEdit(applyScheme(palette, base, scheme, context))}
        onClose={onClose}
      />
    );
  }
  return (
    <MarkerPicker
      title={t('palettes.editor.replaceMarker', {
        code: resolveMarker(context.catalog, color.markerId).code,
      })}
      markers={unusedMarkers}
      referenceLab={getReferenceLab(context.catalog, color)}
      onSelect={marker => applyEdit(replaceColor(palette, colorIndex, marker))}
      onClose={onClose}
    />
  );
}
