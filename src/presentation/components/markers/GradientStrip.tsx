import { type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Box, type BoxProps } from '../common/Box';
import type { SwatchColor } from './Swatch';
import { SwatchText } from './SwatchText';

interface GradientStripProps extends BoxProps {
  colors: readonly SwatchColor[];
}

/** A smooth blend through `colors`, with each code printed where that colour is pure. */
export function GradientStrip({ colors, ...boxProps }: GradientStripProps): ReactElement {
  const gradientId = useId();
  return (
    <Box
      flexDirection="row"
      alignItems="center"
      height={48}
      borderRadius="swatch"
      overflow="hidden"
      {...boxProps}
    >
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            {colors.map(({ hex }, colorIndex) => (
              <Stop key={colorIndex} offset={(colorIndex + 0.5) / colors.length} stopColor={hex} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      {colors.map(({ hex, code }, colorIndex) => (
        <SwatchText
          key={colorIndex}
          backgroundHex={hex}
          variant="labelStrong"
          textAlign="center"
          flex={1}
        >
          {code}
        </SwatchText>
      ))}
    </Box>
  );
}
