import { useMemo } from 'react';
import { addSource, type MarkerSource, removeSource } from '../../domain/collection/ownership';
import { type OwnedMarker, SINGLE_SOURCE_ID } from '../../domain/entities/ownedMarker';
import { useSession } from '../store/contexts';
import type { AppliedChange } from '../store/recordStore';

export interface CollectionActions {
  /** Adds a set or a series. */
  addMarkerSource(source: MarkerSource): AppliedChange;
  removeMarkerSource(source: MarkerSource): AppliedChange;
  addSingleMarkers(markerIds: readonly string[]): AppliedChange;
  /** Removes the marker whatever its sources. */
  removeMarker(markerId: string): AppliedChange;
  /** Changes nothing when `markerId` is not owned. */
  updateMarker(markerId: string, changes: Partial<Omit<OwnedMarker, 'markerId'>>): AppliedChange;
}

export function useCollectionActions(): CollectionActions {
  const { stores, services } = useSession();
  return useMemo(() => {
    const store = stores.ownedMarkers;

    function addMarkerSource(source: MarkerSource): AppliedChange {
      const addedAt = services.clock.getCurrentDate().toISOString();
      return store.applyChanges(addSource(store.getState(), source, addedAt));
    }

    return {
      addMarkerSource,
      removeMarkerSource: source => store.applyChanges(removeSource(store.getState(), source)),
      addSingleMarkers: markerIds => addMarkerSource({ id: SINGLE_SOURCE_ID, markerIds }),
      removeMarker: store.deleteRecord,
      updateMarker(markerId, changes) {
        const record = store.getState().get(markerId);
        return store.applyChanges({ saved: record ? [{ ...record, ...changes }] : [] });
      },
    };
  }, [stores, services]);
}
