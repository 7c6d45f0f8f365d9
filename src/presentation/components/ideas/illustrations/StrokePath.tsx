import type { ReactElement } from 'react';
import { Path, type PathProps } from 'react-native-svg';
import { OUTLINE_HEX } from './drawing';

/** An unfilled line with round ends. */
export function StrokePath(props: PathProps): ReactElement {
  return (
    <Path
      fill="none"
      stroke={OUTLINE_HEX}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...props}
    />
  );
}
