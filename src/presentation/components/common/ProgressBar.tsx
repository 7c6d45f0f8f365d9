import type { ReactElement } from 'react';
import { Box } from './Box';

interface ProgressBarProps {
  /** The name that screen readers announce. */
  label: string;
  /** 0–1. */
  share: number;
}

export function ProgressBar({ label, share }: ProgressBarProps): ReactElement {
  const percentage = Math.round(share * 100);
  return (
    <Box
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      borderRadius="round"
      backgroundColor="surfaceRaised"
      overflow="hidden"
    >
      <Box width={`${percentage}%`} height={6} backgroundColor="accent" />
    </Box>
  );
}
