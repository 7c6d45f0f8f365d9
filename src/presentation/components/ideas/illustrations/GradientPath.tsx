import { type ReactElement, useId } from 'react';
import { Defs, LinearGradient, Path, type PathProps, RadialGradient, Stop } from 'react-native-svg';

interface GradientPathProps extends PathProps {
  /** Evenly spaced colours. A single colour fades to transparent. */
  hexes: readonly string[];
  direction: keyof typeof GRADIENT_GEOMETRY;
}

/** Relative to the bounding box of the path. */
const GRADIENT_GEOMETRY = {
  right: { x1: '0%', y1: '0%', x2: '100%', y2: '0%' },
  left: { x1: '100%', y1: '0%', x2: '0%', y2: '0%' },
  down: { x1: '0%', y1: '0%', x2: '0%', y2: '100%' },
  fromCenter: { cx: '50%', cy: '50%', r: '50%' },
  fromHighlight: { cx: '34%', cy: '30%', r: '80%' },
};

export function GradientPath({ hexes, direction, ...pathProps }: GradientPathProps): ReactElement {
  const gradientId = useId();
  const geometry = GRADIENT_GEOMETRY[direction];
  const Gradient = 'r' in geometry ? RadialGradient : LinearGradient;
  const stops =
    hexes.length === 1
      ? [1, 0].map(stopOpacity => ({ stopColor: hexes[0], stopOpacity }))
      : hexes.map(stopColor => ({ stopColor }));
  return (
    <>
      <Defs>
        <Gradient id={gradientId} {...geometry}>
          {stops.map((stop, stopIndex) => (
            <Stop key={stopIndex} offset={stopIndex / (stops.length - 1)} {...stop} />
          ))}
        </Gradient>
      </Defs>
      <Path {...pathProps} fill={`url(#${gradientId})`} />
    </>
  );
}
