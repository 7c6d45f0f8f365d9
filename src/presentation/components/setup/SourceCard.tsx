import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { selectSpectrumMarkers } from '../../../domain/catalog/previewColors';
import { resolveMarkers } from '../../../domain/catalog/resolveMarker';
import { findSourceRecords, type MarkerSource } from '../../../domain/collection/ownership';
import { useCatalog } from '../../hooks/useCollection';
import { useCollectionActions } from '../../hooks/useCollectionActions';
import { useRecords, useRecordStore } from '../../hooks/useRecords';
import { useSnackbar } from '../../hooks/useSnackbar';
import { Card } from '../common/Card';
import { SwitchRow } from '../common/SwitchRow';
import { ColorStrip } from '../markers/ColorStrip';

interface SourceCardProps {
  title: string;
  source: MarkerSource;
}

const MAX_STRIPE_COUNT = 24;

/** The "own all" switch of a set or a series. */
export function SourceCard({ title, source }: SourceCardProps): ReactElement {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const ownedMarkers = useRecords('ownedMarkers');
  const ownedMarkerStore = useRecordStore('ownedMarkers');
  const { addMarkerSource, removeMarkerSource } = useCollectionActions();
  const { showUndo } = useSnackbar();

  const stripeMarkers = useMemo(
    () => selectSpectrumMarkers(resolveMarkers(catalog, source.markerIds), MAX_STRIPE_COUNT),
    [catalog, source],
  );
  const isOwned = findSourceRecords(ownedMarkers, source).length > 0;
  const markerCount = source.markerIds.length;
  const ownedCount = source.markerIds.filter(markerId => ownedMarkers.has(markerId)).length;

  function changeOwnership(isNowOwned: boolean): void {
    const change = isNowOwned ? addMarkerSource(source) : removeMarkerSource(source);
    const count = Math.abs(ownedMarkerStore.getState().size - ownedMarkers.size);
    showUndo(t(isNowOwned ? 'markers.addedCount' : 'markers.removedCount', { count }), change);
  }

  return (
    <Card isSelected={isOwned} marginBottom="m">
      <SwitchRow
        title={title}
        subtitle={
          ownedCount > 0
            ? t('setup.ownedOfTotal', { owned: ownedCount, total: markerCount })
            : t('markers.markerCount', { count: markerCount })
        }
        isOn={isOwned}
        onChange={changeOwnership}
      >
        <ColorStrip colors={stripeMarkers} height={22} borderRadius="round" />
      </SwitchRow>
    </Card>
  );
}
