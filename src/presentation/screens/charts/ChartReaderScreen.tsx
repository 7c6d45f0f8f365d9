// SCAFFOLD
import type { ReactElement } from 'react';

export function ChartReaderScreen(): ReactElement | null {
  return null;
}
