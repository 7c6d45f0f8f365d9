// SCAFFOLD
import type { ReactElement } from 'react';

interface DiaryListProps {
  selectedEntryId?: string;
  onSelect: (entryId: string) => void;
}

export function DiaryList(_props: DiaryListProps): ReactElement | null {
  return null;
}
