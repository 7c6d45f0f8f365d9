import Maximize from 'lucide-react-native/icons/maximize';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Idea } from '../../../domain/entities/idea';
import { getIdeaText } from '../../../infrastructure/i18n/ideaText';
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Box } from '../common/Box';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Footer } from '../common/Footer';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { ScrollContent } from '../common/ScrollContent';
import { StackScreen } from '../common/StackScreen';
import { FavoriteButton } from './FavoriteButton';
import { formatLevelAndDuration } from './formatLevelAndDuration';
import { IdeaMarkers } from './IdeaMarkers';
import { IdeaPreview } from './IdeaPreview';
import { IdeaSteps } from './IdeaSteps';
import { IdeaSummary } from './IdeaSummary';
import { SavePaletteRow } from './SavePaletteRow';
import { SetupNotice } from './SetupNotice';
import { useIdeaPalette } from './useIdeaPalette';

interface IdeaDetailProps {
  idea: Idea;
}

export function IdeaDetail({ idea }: IdeaDetailProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isRow = useIsPhoneLandscape();
  const columnFlex = isRow ? 1 : undefined;
  const { colors } = useIdeaPalette(idea);
  const { title } = getIdeaText(t, idea);
  const markerIds = colors.map(({ marker }) => marker.id);
  const hasMarkers = markerIds.length > 0;

  return (
    <StackScreen
      title={t(`ideas.kinds.${idea.kind}`)}
      actions={<FavoriteButton ideaId={idea.id} />}
    >
      <ScrollContent>
        <Box flexDirection={isRow ? 'row' : 'column'} gap="l">
          <Card flex={columnFlex}>
            <IdeaPreview idea={idea} height={190} hasCodes />
          </Card>
          <Box flex={columnFlex} justifyContent="center">
            <IdeaSummary idea={idea} label={formatLevelAndDuration(t, idea)} />
          </Box>
        </Box>
        <SetupNotice />
        <IdeaSteps idea={idea} />
        {hasMarkers && <IdeaMarkers colors={colors} requiredCount={idea.exampleHexes.length} />}
        <RowGroup>
          {hasMarkers && <SavePaletteRow name={title} markerIds={markerIds} />}
          <ListRow
            icon={NotebookPen}
            title={t('ideas.startDiaryEntry')}
            onPress={() =>
              navigation.navigate('DiaryEditor', { initialValues: { title, markerIds } })
            }
          />
        </RowGroup>
      </ScrollContent>
      {hasMarkers && (
        <Footer>
          <Button
            flex={1}
            icon={Maximize}
            label={t('ideas.openEasel')}
            onPress={() => navigation.navigate('Easel', { markerIds })}
          />
        </Footer>
      )}
    </StackScreen>
  );
}
