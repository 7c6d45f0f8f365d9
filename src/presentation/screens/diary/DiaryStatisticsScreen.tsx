import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { sortMarkers } from '../../../domain/catalog/sortMarkers';
import { calculateMarkerUsage } from '../../../domain/diary/markerUsage';
import { Box } from '../../components/common/Box';
import { Notice } from '../../components/common/Notice';
import { Section } from '../../components/common/Section';
import { StackScreen } from '../../components/common/StackScreen';
import { TileGrid } from '../../components/common/TileGrid';
import { DiaryTotalsCard } from '../../components/diary/DiaryTotalsCard';
import { MonthChart } from '../../components/diary/MonthChart';
import { MostUsedMarkers } from '../../components/diary/MostUsedMarkers';
import { useDiaryEntries } from '../../components/diary/useDiaryEntries';
import { MarkerTile } from '../../components/markers/MarkerTile';
import { useCatalog, useCollection } from '../../hooks/useCollection';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/routes';
import { useOpenMarker } from '../../navigation/useAppNavigation';

export function DiaryStatisticsScreen({
  navigation,
}: ScreenProps<'DiaryStatistics'>): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const openMarker = useOpenMarker();
  const entries = useDiaryEntries();
  const catalog = useCatalog();
  const collection = useCollection();
  const { mostUsed, neverUsed } = useMemo(
    () => calculateMarkerUsage(entries, catalog, collection),
    [entries, catalog, collection],
  );
  const sections = useMemo(() => [{ items: sortMarkers(neverUsed, 'hue') }], [neverUsed]);
  const hasMarkers = collection.inks.length > 0;

  const header = (
    <Box paddingTop="xs" paddingBottom="s" gap="xl">
      <DiaryTotalsCard entries={entries} />
      <MonthChart entries={entries} />
      <MostUsedMarkers uses={mostUsed} onOpenMarker={openMarker} />
      <Section
        title={t('diary.statistics.neverUsed')}
        detail={neverUsed.length > 0 ? formatNumber(neverUsed.length) : undefined}
      >
        {hasMarkers && neverUsed.length === 0 && <Notice message={t('diary.statistics.allUsed')} />}
        {!hasMarkers && (
          <Notice
            message={t('diary.statistics.noneOwned')}
            action={{
              label: t('markers.addMarkers'),
              onPress: () => navigation.navigate('Brands'),
            }}
          />
        )}
      </Section>
    </Box>
  );

  return (
    <StackScreen title={t('diary.statistics.title')}>
      <TileGrid
        header={header}
        sections={sections}
        renderTile={marker => <MarkerTile marker={marker} onPress={openMarker} />}
      />
    </StackScreen>
  );
}
