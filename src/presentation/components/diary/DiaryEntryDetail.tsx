// SCAFFOLD
import type { ReactElement } from 'react';

interface DiaryEntryDetailProps {
  entryId: string | undefined;
}

export function DiaryEntryDetail(_props: DiaryEntryDetailProps): ReactElement | null {
  return null;
}
