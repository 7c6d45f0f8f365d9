// SCAFFOLD
import type { ReactElement } from 'react';

export function DiaryEntryScreen(): ReactElement | null {
  return null;
}
