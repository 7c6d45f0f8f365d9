import { useCallback } from 'react';
import type { Collection } from '../../domain/collection/collection';
import type { Catalog } from '../../domain/entities/catalog';
import type { InkLevel } from '../../domain/entities/ownedMarker';
import { useSession } from '../store/contexts';
import type { Session } from '../store/session';
import { useScreenStore } from './useScreenStore';

/** Subscribes to a value derived from the owned markers, custom markers and measured colours. */
function useMarkerData<Value>(selectValue: (session: Session) => Value): Value {
  const session = useSession();
  const subscribe = useCallback(
    (listener: () => void) => {
      const { ownedMarkers, customMarkers, measuredColors } = session.stores;
      const unsubscribers = [ownedMarkers, customMarkers, measuredColors].map(store =>
        store.subscribe(listener),
      );
      return () => unsubscribers.forEach(unsubscribe => unsubscribe());
    },
    [session],
  );
  return useScreenStore(subscribe, () => selectValue(session));
}

/** Returns the catalog with the user's custom markers and measured colours applied. */
export function useCatalog(): Catalog {
  return useMarkerData(session => session.getCatalog());
}

export function useCollection(): Collection {
  return useMarkerData(session => session.getCollection());
}

/** Returns the level of an owned ink, or undefined when it is not owned. Re-renders only for this ink. */
export function useInkLevel(inkId: string): InkLevel | undefined {
  return useMarkerData(session => session.getCollection().ownedInksById.get(inkId)?.inkLevel);
}
