// SCAFFOLD
import type { ReactElement } from 'react';

export function IdeasScreen(): ReactElement | null {
  return null;
}
