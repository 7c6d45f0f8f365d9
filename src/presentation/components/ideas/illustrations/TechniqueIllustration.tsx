import { memo, type ReactElement } from 'react';
import Svg from 'react-native-svg';
import { Box } from '../../common/Box';
import { type DrawingProps, VIEW_BOX } from './drawing';
import { TECHNIQUE_DRAWINGS } from './techniqueDrawings';

interface TechniqueIllustrationProps extends DrawingProps {
  ideaId: string;
  height: number;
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
);
TechniqueIllustration.displayName = 'TechniqueIllustration';
