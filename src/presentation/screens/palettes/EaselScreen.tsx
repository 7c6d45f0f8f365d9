// SCAFFOLD
import type { ReactElement } from 'react';

export function EaselScreen(): ReactElement | null {
  return null;
}
