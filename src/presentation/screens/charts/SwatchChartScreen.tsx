// SCAFFOLD
import type { ReactElement } from 'react';

export function SwatchChartScreen(): ReactElement | null {
  return null;
}
