import { memo, type ReactElement } from 'react';
import Svg from 'react-native-svg';
import { Box } from '../../common/Box';
import { type DrawingProps, VIEW_BOX } from './drawing';
import { TECHNIQUE_DRAWINGS } from './techniqueDrawings';

interface TechniqueIllustrationProps extends DrawingProps {
  ideaId: string;
  height: number;
}

/** Every change to the collection creates a new `hexes` array, usually with the same colours. */
function arePropsEqual(
  previous: TechniqueIllustrationProps,
  next: TechniqueIllustrationProps,
): boolean {
  return (
    previous.ideaId === next.ideaId &&
    previous.height === next.height &&
    previous.hexes.join() === next.hexes.join()
  );
}

export const TechniqueIllustration = memo(
  ({ ideaId, hexes, height }: TechniqueIllustrationProps): ReactElement => {
    const Drawing = TECHNIQUE_DRAWINGS[ideaId];
    return (
      <Box aria-hidden pointerEvents="none" backgroundColor="paper">
        <Svg width="100%" height={height} viewBox={VIEW_BOX}>
          <Drawing hexes={hexes} />
        </Svg>
      </Box>
    );
  },
  arePropsEqual,
);
TechniqueIllustration.displayName = 'TechniqueIllustration';
