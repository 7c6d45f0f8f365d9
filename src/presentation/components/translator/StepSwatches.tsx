import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import type { Marker } from '../../../domain/entities/marker';
import { Box } from '../common/Box';
import { Icon } from '../common/Icon';
import { ColorStrip } from '../markers/ColorStrip';

interface StepSwatchesProps {
  source: Marker;
  /** Undefined for a missing step, whose half stays empty. */
  marker?: Marker;
}

const SWATCH_WIDTH = 58;
const SWATCH_HEIGHT = 46;

/** The colour of the original recipe, touching the user's colour. */
export function StepSwatches({ source, marker }: StepSwatchesProps): ReactElement {
  const colors = marker ? [source, marker] : [source];
  return (
    <Box flexDirection="row" borderRadius="swatch" backgroundColor="surfaceRaised">
      <ColorStrip
        colors={colors}
        codePosition="center"
        width={SWATCH_WIDTH * colors.length}
        height={SWATCH_HEIGHT}
      />
      {!marker && (
        <Box width={SWATCH_WIDTH} alignItems="center" justifyContent="center">
          <Icon icon={Plus} size={18} color="textMuted" />
        </Box>
      )}
    </Box>
  );
}
