import { type ReactElement, type ReactNode, useContext } from 'react';
import { clamp } from '../../../domain/common/clamp';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { type Size, useLayoutSize } from '../../hooks/useLayoutSize';
import { useAppTheme } from '../../theme/theme';
import { Box } from '../common/Box';
import { PaneContext } from '../common/paneContext';

interface PhotoLayoutProps {
  /** Fills the photo area, which does not scroll. */
  photo: ReactNode;
  imageSize: Size;
  /** The photo's largest share of the height in portrait, 0–1. */
  maxHeightShare?: number;
  /** Usually a ScrollContent. */
  children: ReactNode;
}

/** The photo's smallest share of the height in portrait. */
const MIN_HEIGHT_SHARE = 0.35;

/** A photo above its results in portrait, and beside them in landscape. */
export function PhotoLayout({
  photo,
  imageSize,
  maxHeightShare = 0.55,
  children,
}: PhotoLayoutProps): ReactElement {
  const { spacing } = useAppTheme();
  const pane = useContext(PaneContext);
  // A pane is taller than it is wide in either orientation.
  const isLandscape = useIsLandscape() && pane === undefined;
  const [size, handleLayout] = useLayoutSize();
  const portraitHeight =
    size &&
    clamp(
      ((size.width - 2 * spacing.l) * imageSize.height) / imageSize.width,
      size.height * MIN_HEIGHT_SHARE,
      size.height * maxHeightShare,
    );

  return (
    <Box flex={1} flexDirection={isLandscape ? 'row' : 'column'} onLayout={handleLayout}>
      <Box
        flex={isLandscape ? 1.2 : undefined}
        height={isLandscape ? undefined : portraitHeight}
        marginLeft="l"
        marginRight={isLandscape ? 'none' : 'l'}
        marginBottom="m"
      >
        {photo}
      </Box>
      <Box flex={1}>{children}</Box>
    </Box>
  );
}
