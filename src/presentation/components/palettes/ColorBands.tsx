import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { VisionMode } from '../../../domain/color/vision';
import { moveColor } from '../../../domain/palettes/editPalette';
import { Box } from '../common/Box';
import { Card } from '../common/Card';
import { AddColorButton } from './AddColorButton';
import { ColorActionSheet } from './ColorActionSheet';
import { ColorBand } from './ColorBand';
import { ReorderableColumn } from './ReorderableColumn';
import { ReplacementPicker } from './ReplacementPicker';
import type { PaletteEditorState } from './usePaletteEditor';

interface ColorBandsProps {
  editor: PaletteEditorState;
  visionMode: VisionMode;
}

/** The colours of the edited palette as touching bands. A tap opens a band's actions, and a long press drags it. */
export function ColorBands({ editor, visionMode }: ColorBandsProps): ReactElement {
  const { palette, applyEdit } = editor;
  const [menuIndex, setMenuIndex] = useState<number>();
  const [replacedIndex, setReplacedIndex] = useState<number>();

  return (
    <Box flexGrow={1}>
      <Card testID="color-bands" flexGrow={1} borderWidth={StyleSheet.hairlineWidth}>
        <ReorderableColumn
          onMove={(sourceIndex, targetIndex) =>
            applyEdit(moveColor(palette, sourceIndex, targetIndex))
          }
        >
          {palette.colors.map(({ markerId }, colorIndex) => (
            <ColorBand
              key={markerId}
              editor={editor}
              colorIndex={colorIndex}
              visionMode={visionMode}
              onPress={() => setMenuIndex(colorIndex)}
            />
          ))}
        </ReorderableColumn>
      </Card>
      <AddColorButton editor={editor} />
      {menuIndex !== undefined && (
        <ColorActionSheet
          editor={editor}
          colorIndex={menuIndex}
          onReplace={() => setReplacedIndex(menuIndex)}
          onClose={() => setMenuIndex(undefined)}
        />
      )}
      {replacedIndex !== undefined && (
        <ReplacementPicker
          editor={editor}
          colorIndex={replacedIndex}
          onClose={() => setReplacedIndex(undefined)}
        />
      )}
    </Box>
  );
}
