import { type ReactElement, useMemo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { ImageFrame } from './viewport';

interface FramedPhotoProps {
  uri: string;
  frame: ImageFrame;
}

/** The image keeps this layout size and is placed by a transform, so that it is decoded only once. */
const LAYOUT_SIZE = 600;

export function FramedPhoto({ uri, frame }: FramedPhotoProps): ReactElement {
  const image = useMemo(
    () => (
      <Image
        source={{ uri }}
        resizeMode="stretch"
        fadeDuration={0}
        accessibilityIgnoresInvertColors
        style={styles.image}
      />
    ),
    [uri],
  );
  const transform = [
    { translateX: frame.left },
    { translateY: frame.top },
    { scaleX: frame.width / LAYOUT_SIZE },
    { scaleY: frame.height / LAYOUT_SIZE },
  ];
  return <View style={[styles.frame, { transform }]}>{image}</View>;
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: 0,
    top: 0,
    transformOrigin: 'left top',
    pointerEvents: 'none',
  },
  // Transparent pixels are sampled as white.
  image: { width: LAYOUT_SIZE, height: LAYOUT_SIZE, backgroundColor: 'white' },
});
