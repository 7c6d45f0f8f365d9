// SCAFFOLD
import type { ReactElement } from 'react';

export function TranslatorScreen(): ReactElement | null {
  return null;
}
