// SCAFFOLD
import type { ReactElement } from 'react';

export function PaletteEditorScreen(): ReactElement | null {
  return null;
}
