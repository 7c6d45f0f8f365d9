import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, type BoxProps } from '../common/Box';

type SelectionRingProps = Pick<BoxProps, 'borderRadius'>;

/** A gold ring over its parent. The inner line keeps it visible on gold and yellow swatches. */
export function SelectionRing({ borderRadius }: SelectionRingProps): ReactElement {
  return (
    <>
      <Box
        borderRadius={borderRadius}
        borderWidth={4}
        borderColor="background"
        style={StyleSheet.absoluteFill}
      />
      <Box
        borderRadius={borderRadius}
        borderWidth={2}
        borderColor="accentText"
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}
