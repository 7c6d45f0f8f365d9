// SCAFFOLD
import type { ReactElement } from 'react';

export function DiaryEditorScreen(): ReactElement | null {
  return null;
}
