import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PALETTE_COLOR_COUNT } from '../../../domain/entities/limits';
import type { Marker } from '../../../domain/entities/marker';
import { addColor } from '../../../domain/palettes/editPalette';
import { listUnusedMarkers } from '../../../domain/palettes/replacements';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { MarkerPicker } from '../markers/MarkerPicker';
import { usePaletteContext } from './usePaletteContext';
import type { PaletteEditorState } from './usePaletteEditor';

interface AddColorButtonProps {
  editor: PaletteEditorState;
}

/** Adds a marker to the palette. For a full palette it names the limit instead. */
export function AddColorButton({
  editor: { palette, applyEdit },
}: AddColorButtonProps): ReactElement {
  const { t } = useTranslation();
  const context = usePaletteContext();
  const [pickerMarkers, setPickerMarkers] = useState<readonly Marker[]>();

  if (palette.colors.length >= MAX_PALETTE_COLOR_COUNT) {
    return (
      <Text variant="caption" textAlign="center" paddingVertical="m">
        {t('palettes.editor.full', { limit: MAX_PALETTE_COLOR_COUNT })}
      </Text>
    );
  }
  return (
    <>
      <Button
        variant="text"
        isCompact
        icon={Plus}
        label={t('palettes.editor.add')}
        onPress={() => setPickerMarkers(listUnusedMarkers(palette, context))}
      />
      {pickerMarkers && (
        <MarkerPicker
          title={t('palettes.editor.add')}
          markers={pickerMarkers}
          onSelect={marker => applyEdit(addColor(palette, marker))}
          onClose={() => setPickerMarkers(undefined)}
        />
      )}
    </>
  );
}
