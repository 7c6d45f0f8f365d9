import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../hooks/useRecords';
import { DetailPlaceholder } from '../common/DetailPlaceholder';
import { DiaryEntryView } from './DiaryEntryView';

interface DiaryEntryDetailProps {
  entryId: string | undefined;
}

/** The detail pane of the diary. It shows a placeholder when `entryId` is undefined or deleted. */
export function DiaryEntryDetail({ entryId }: DiaryEntryDetailProps): ReactElement {
  const { t } = useTranslation();
  const entry = useRecord('diaryEntries', entryId);
  return entry ? (
    <DiaryEntryView key={entry.id} entry={entry} />
  ) : (
    <DetailPlaceholder
      title={t('diary.placeholder.title')}
      message={t('diary.placeholder.message')}
    />
  );
}
