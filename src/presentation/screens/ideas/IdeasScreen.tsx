import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Box } from '../../components/common/Box';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { SplitView } from '../../components/common/SplitView';
import { TabScreen } from '../../components/common/TabScreen';
import { DiaryEntryDetail } from '../../components/diary/DiaryEntryDetail';
import { DiaryList } from '../../components/diary/DiaryList';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const VIEWS = ['ideas', 'diary'] as const;

export function IdeasScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isTablet = useIsTablet();
  const [view, setView] = useState<(typeof VIEWS)[number]>('ideas');
  const [selectedEntryId, setSelectedEntryId] = useState<string>();

  const selectEntry = useCallback(
    (entryId: string) => {
      setSelectedEntryId(entryId);
      if (!isTablet) {
        navigation.navigate('DiaryEntry', { entryId });
      }
    },
    [isTablet, navigation],
  );

  return (
    <SplitView detail={view === 'diary' && <DiaryEntryDetail entryId={selectedEntryId} />}>
      <TabScreen title={t('app.tabs.ideas')}>
        <Box paddingHorizontal="l" paddingTop="xs" paddingBottom="s">
          <SegmentedControl
            label={t('ideas.viewLabel')}
            values={VIEWS}
            selectedValue={view}
            getLabel={value => t(`ideas.views.${value}`)}
            onSelect={setView}
          />
        </Box>
        {view === 'diary' && (
          <DiaryList
            selectedEntryId={isTablet ? selectedEntryId : undefined}
            onSelect={selectEntry}
          />
        )}
      </TabScreen>
    </SplitView>
  );
}
