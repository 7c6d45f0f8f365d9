// SCAFFOLD
import type { ReactElement } from 'react';

export function PalettesScreen(): ReactElement | null {
  return null;
}
