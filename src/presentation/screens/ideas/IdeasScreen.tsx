import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IDEAS } from '../../../data/content/ideaLibrary';
import type { Idea } from '../../../domain/entities/idea';
import { getDailyIdea } from '../../../domain/ideas/dailyIdea';
import { Box } from '../../components/common/Box';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { SplitView } from '../../components/common/SplitView';
import { TabScreen } from '../../components/common/TabScreen';
import { DiaryEntryDetail } from '../../components/diary/DiaryEntryDetail';
import { DiaryList } from '../../components/diary/DiaryList';
import { IdeaBrowser } from '../../components/ideas/IdeaBrowser';
import { IdeaDetail } from '../../components/ideas/IdeaDetail';
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useLocalDate } from '../../hooks/useLocalDate';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const VIEWS = ['ideas', 'diary'] as const;

export function IdeasScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isTablet = useIsTablet();
  const isPhoneLandscape = useIsPhoneLandscape();
  const [view, setView] = useState<(typeof VIEWS)[number]>('ideas');
  const [selectedEntryId, setSelectedEntryId] = useState<string>();
  const [selectedIdea, setSelectedIdea] = useState<Idea>();
  const localDate = useLocalDate();
  const detailIdea = selectedIdea ?? getDailyIdea(IDEAS, localDate);

  function selectIdea(idea: Idea): void {
    setSelectedIdea(idea);
    if (!isTablet) {
      navigation.navigate('IdeaDetail', { ideaId: idea.id });
    }
  }

  const selectEntry = useCallback(
    (entryId: string) => {
      setSelectedEntryId(entryId);
      if (!isTablet) {
        navigation.navigate('DiaryEntry', { entryId });
      }
    },
    [isTablet, navigation],
  );

  const viewControl = (
    <SegmentedControl
      label={t('ideas.viewLabel')}
      values={VIEWS}
      selectedValue={view}
      getLabel={value => t(`ideas.views.${value}`)}
      onSelect={setView}
    />
  );
  const detail =
    view === 'ideas' ? (
      <IdeaDetail key={detailIdea.id} idea={detailIdea} />
    ) : (
      <DiaryEntryDetail entryId={selectedEntryId} />
    );

  return (
    <SplitView detail={detail}>
      <TabScreen
        title={t('app.tabs.ideas')}
        actions={
          isPhoneLandscape && (
            <Box flex={1} marginRight="s">
              {viewControl}
            </Box>
          )
        }
      >
        {!isPhoneLandscape && (
          <Box paddingHorizontal="l" paddingTop="xs" paddingBottom="s">
            {viewControl}
          </Box>
        )}
        {view === 'ideas' ? (
          <IdeaBrowser selectedIdea={isTablet ? detailIdea : undefined} onSelect={selectIdea} />
        ) : (
          <DiaryList
            selectedEntryId={isTablet ? selectedEntryId : undefined}
            onSelect={selectEntry}
          />
        )}
      </TabScreen>
    </SplitView>
  );
}
