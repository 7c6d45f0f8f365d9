import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Box, type BoxProps } from '../common/Box';
import { Swatch, type SwatchColor } from './Swatch';
import { SwatchText } from './SwatchText';

interface ColorStripProps extends BoxProps {
  colors: readonly SwatchColor[];
  /** Where to print each colour's code. Codes are left out when there are too many to fit. */
  codePosition?: 'center' | 'flex-end';
}

const MAX_LARGE_CODE_COUNT = 5;
const MAX_CODE_COUNT = 7;

/** Touching stripes of equal width. Set its `height`. */
export function ColorStrip({
  colors,
  codePosition,
  borderRadius = 'swatch',
  ...boxProps
}: ColorStripProps): ReactElement {
  const hasCodes = codePosition !== undefined && colors.length <= MAX_CODE_COUNT;
  return (
    <Box flexDirection="row" overflow="hidden" borderRadius={borderRadius} {...boxProps}>
      {colors.map((color, colorIndex) =>
        !hasCodes && color.kind !== 'blender' ? (
          // A list can show hundreds of plain stripes, and a View is far cheaper than a themed Swatch.
          <View key={colorIndex} style={[styles.stripe, { backgroundColor: color.hex }]} />
        ) : (
          <Swatch
            key={colorIndex}
            color={color}
            hasOutline={false}
            flex={1}
            alignItems="center"
            justifyContent={codePosition}
          >
            {hasCodes && (
              <SwatchText
                backgroundHex={color.hex}
                variant={colors.length > MAX_LARGE_CODE_COUNT ? 'microStrong' : 'labelStrong'}
                marginVertical="s"
              >
                {color.code}
              </SwatchText>
            )}
          </Swatch>
        ),
      )}
      <Box
        pointerEvents="none"
        borderRadius={borderRadius}
        borderWidth={StyleSheet.hairlineWidth}
        borderColor="text"
        opacity={0.1}
        style={StyleSheet.absoluteFill}
      />
    </Box>
  );
}

const styles = StyleSheet.create({ stripe: { flex: 1 } });
