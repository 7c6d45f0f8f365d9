import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Series } from '../../../domain/entities/catalog';
import { useCatalog } from '../../hooks/useCollection';
import { Notice } from '../common/Notice';
import { VirtualList } from '../common/VirtualList';
import { SourceCard } from './SourceCard';

interface SetListProps {
  series: Series;
  onChooseSingles: () => void;
}

export function SetList({ series, onChooseSingles }: SetListProps): ReactElement {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const sets = useMemo(
    () =>
      catalog.sets
        .filter(set => set.seriesId === series.id)
        .sort((first, second) => second.markerIds.length - first.markerIds.length),
    [catalog, series],
  );
  return (
    <VirtualList
      data={sets}
      scrollResetKey={series.id}
      ListHeaderComponent={
        <SourceCard title={t('setup.ownAll', { series: series.name })} source={series} />
      }
      renderItem={({ item: set }) => <SourceCard title={set.name} source={set} />}
      ListFooterComponent={
        <Notice
          message={t('setup.setMissing')}
          action={{ label: t('setup.tickSingles'), onPress: onChooseSingles }}
        />
      }
    />
  );
}
