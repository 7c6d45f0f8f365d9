import type { ReactElement } from 'react';
import { Path, type PathProps } from 'react-native-svg';
import { createRandomGenerator } from '../../../../domain/common/random';

interface RepeatedPathProps extends PathProps {
  /** At least 2. It also seeds `getRandom`, so every render gives the same result. */
  count: number;
  /** `progress` runs from 0 for the first subpath to 1 for the last. */
  createSubpath: (progress: number, getRandom: () => number) => string;
}

/** Draws many strokes or dots as a single native path. */
export function RepeatedPath({
  count,
  createSubpath,
  ...pathProps
}: RepeatedPathProps): ReactElement {
  const getRandom = createRandomGenerator(count);
  const subpaths = Array.from({ length: count }, (_, index) =>
    createSubpath(index / (count - 1), getRandom),
  );
  return <Path {...pathProps} d={subpaths.join('')} />;
}
