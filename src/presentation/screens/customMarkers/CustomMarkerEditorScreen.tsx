// SCAFFOLD
import type { ReactElement } from 'react';

export function CustomMarkerEditorScreen(): ReactElement | null {
  return null;
}
