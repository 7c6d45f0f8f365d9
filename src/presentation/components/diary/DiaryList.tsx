import ChartColumn from 'lucide-react-native/icons/chart-column';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { groupEntriesByMonth, parseMonth } from '../../../domain/diary/months';
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Box } from '../common/Box';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { EmptyState } from '../common/EmptyState';
import { PrivacyNote } from '../common/PrivacyNote';
import { ScrollContent } from '../common/ScrollContent';
import { TileGrid } from '../common/TileGrid';
import { DiaryCard } from './DiaryCard';
import { DiaryIllustration } from './DiaryIllustration';
import { DiaryTotalsCard } from './DiaryTotalsCard';
import { useDiaryEntries } from './useDiaryEntries';
import { useDiaryFormatters } from './useDiaryFormatters';

interface DiaryListProps {
  selectedEntryId?: string;
  onSelect: (entryId: string) => void;
}

/** Gives two columns on a 320 pt phone. */
const MIN_CARD_WIDTH = 136;

export function DiaryList({ selectedEntryId, onSelect }: DiaryListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatMonthAndYear } = useDiaryFormatters();
  const isHeaderRow = useIsPhoneLandscape();
  const entries = useDiaryEntries();
  const sections = useMemo(
    () =>
      Array.from(groupEntriesByMonth(entries), ([month, items]) => ({
        title: formatMonthAndYear(parseMonth(month)),
        items,
      })),
    [entries, formatMonthAndYear],
  );
  const newEntryProps = {
    icon: Plus,
    label: t('diary.newEntry'),
    onPress: () => navigation.navigate('DiaryEditor'),
  };

  if (entries.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          title={t('diary.empty.title')}
          message={t('diary.empty.message')}
          illustration={<DiaryIllustration />}
        >
          <Button {...newEntryProps} />
        </EmptyState>
        <PrivacyNote message={t('diary.photos.privacy')} />
      </ScrollContent>
    );
  }

  const columnFlex = isHeaderRow ? 1 : undefined;
  const header = (
    <Box flexDirection={isHeaderRow ? 'row' : 'column'} paddingTop="xs" paddingBottom="s" gap="s">
      <Box flex={columnFlex}>
        <DiaryTotalsCard entries={entries} />
      </Box>
      <ButtonRow flex={columnFlex} alignContent="center">
        <Button
          flex={1}
          variant="secondary"
          isCompact
          icon={ChartColumn}
          label={t('diary.statistics.title')}
          onPress={() => navigation.navigate('DiaryStatistics')}
        />
        <Button flex={1} isCompact {...newEntryProps} />
      </ButtonRow>
    </Box>
  );

  return (
    <TileGrid
      header={header}
      sections={sections}
      minTileWidth={MIN_CARD_WIDTH}
      renderTile={entry => (
        <DiaryCard entry={entry} isSelected={entry.id === selectedEntryId} onPress={onSelect} />
      )}
    />
  );
}
