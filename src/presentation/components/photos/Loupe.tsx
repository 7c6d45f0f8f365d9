import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import type { ImagePoint } from '../../../domain/color/pixelImage';
import { clamp } from '../../../domain/common/clamp';
import { Box } from '../common/Box';
import { Icon } from '../common/Icon';
import { Swatch } from '../markers/Swatch';
import { FramedPhoto } from './FramedPhoto';
import { convertToViewPoint, type ImageFrame } from './viewport';

interface LoupeProps {
  uri: string;
  frame: ImageFrame;
  viewWidth: number;
  point: ImagePoint;
  sampleHex: string;
}

const LOUPE_SIZE = 92;
const LENS_SIZE = 60;
const RING_SIZE = 22;
const MAGNIFICATION = 3;
/** Keeps the loupe clear of the fingertip, in points. */
const FINGER_CLEARANCE = 26;

/** Rings the sampled point, and shows it magnified inside a rim of the sampled colour. */
export function Loupe({ uri, frame, viewWidth, point, sampleHex }: LoupeProps): ReactElement {
  const { x, y } = convertToViewPoint(frame, point);
  const topAboveFinger = y - FINGER_CLEARANCE - LOUPE_SIZE;
  const width = frame.width * MAGNIFICATION;
  const height = frame.height * MAGNIFICATION;
  const magnifiedFrame = {
    width,
    height,
    left: LENS_SIZE / 2 - point.x * width,
    top: LENS_SIZE / 2 - point.y * height,
  };

  return (
    <>
      <Box
        position="absolute"
        left={x - RING_SIZE / 2}
        top={y - RING_SIZE / 2}
        width={RING_SIZE}
        height={RING_SIZE}
        borderRadius="round"
        borderWidth={1}
        borderColor="backdrop"
      >
        <Box flex={1} borderRadius="round" borderWidth={2} borderColor="onOverlay" />
      </Box>
      <Swatch
        color={{ hex: sampleHex }}
        position="absolute"
        left={clamp(x - LOUPE_SIZE / 2, 0, viewWidth - LOUPE_SIZE)}
        top={topAboveFinger >= 0 ? topAboveFinger : y + FINGER_CLEARANCE}
        width={LOUPE_SIZE}
        height={LOUPE_SIZE}
        alignItems="center"
        justifyContent="center"
        borderRadius="round"
        borderWidth={3}
        borderColor="onOverlay"
      >
        <Box
          width={LENS_SIZE}
          height={LENS_SIZE}
          alignItems="center"
          justifyContent="center"
          borderRadius="round"
          overflow="hidden"
        >
          <FramedPhoto uri={uri} frame={magnifiedFrame} />
          <Icon icon={Plus} size={15} backgroundHex={sampleHex} />
        </Box>
      </Swatch>
    </>
  );
}
