// SCAFFOLD
import type { ReactElement } from 'react';

export function SchemePickerScreen(): ReactElement | null {
  return null;
}
