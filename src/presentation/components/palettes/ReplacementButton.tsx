import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { replaceColor } from '../../../domain/palettes/editPalette';
import { findReplacement } from '../../../domain/palettes/replacements';
import { COMPACT_FONT_SCALE, MIN_TARGET_SIZE } from '../../theme/theme';
import { Box } from '../common/Box';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Swatch } from '../markers/Swatch';
import { usePaletteContext } from './usePaletteContext';
import type { PaletteEditorState } from './usePaletteEditor';

interface ReplacementButtonProps {
  editor: PaletteEditorState;
  colorIndex: number;
}

/** Swaps a marker that is dried out or not owned for the nearest usable one, if there is one. */
export function ReplacementButton({
  editor: { palette, applyEdit },
  colorIndex,
}: ReplacementButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const replacement = findReplacement(palette, palette.colors[colorIndex], usePaletteContext());
  if (!replacement) {
    return null;
  }
  return (
    <Touchable
      onPress={() => applyEdit(replaceColor(palette, colorIndex, replacement))}
      minHeight={MIN_TARGET_SIZE}
      justifyContent="center"
    >
      <Box
        flexDirection="row"
        alignItems="center"
        gap="s"
        padding="xs"
        paddingRight="m"
        borderRadius="round"
        backgroundColor="overlay"
      >
        <Swatch color={replacement} width={26} height={26} borderRadius="round" />
        <Text variant="labelStrong" color="onOverlay" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t('palettes.editor.useMarker', { code: replacement.code })}
        </Text>
      </Box>
    </Touchable>
  );
}
