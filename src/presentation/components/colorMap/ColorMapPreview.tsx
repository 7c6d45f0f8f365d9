// SCAFFOLD
import type { ReactElement } from 'react';

export function ColorMapPreview(): ReactElement | null {
  return null;
}
