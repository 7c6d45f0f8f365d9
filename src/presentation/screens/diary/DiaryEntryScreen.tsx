import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ScrollContent } from '../../components/common/ScrollContent';
import { StackScreen } from '../../components/common/StackScreen';
import { DiaryEntryView } from '../../components/diary/DiaryEntryView';
import { DiaryIllustration } from '../../components/diary/DiaryIllustration';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';

export function DiaryEntryScreen({ navigation, route }: ScreenProps<'DiaryEntry'>): ReactElement {
  const { t } = useTranslation();
  const entry = useRecord('diaryEntries', route.params.entryId);
  if (entry) {
    return <DiaryEntryView entry={entry} onDeleted={navigation.goBack} />;
  }
  return (
    <StackScreen title={t('diary.entry.title')}>
      <ScrollContent>
        <EmptyState
          title={t('diary.entry.missingTitle')}
          message={t('diary.entry.missingMessage')}
          illustration={<DiaryIllustration />}
        >
          <Button label={t('common.close')} onPress={navigation.goBack} />
        </EmptyState>
      </ScrollContent>
    </StackScreen>
  );
}
