// SCAFFOLD
import type { ReactElement } from 'react';

export function ColorMapScreen(): ReactElement | null {
  return null;
}
