import {
  createCustomMarkerId,
  type CustomMarkerValues,
} from '../../../domain/entities/customMarker';
import { useCollectionActions } from '../../hooks/useCollectionActions';
import { useSession } from '../../store/contexts';
import { type AppliedChange, combineChanges } from '../../store/recordStore';

interface CustomMarkerActions {
  /** Also adds the marker to the collection. */
  createCustomMarker(values: CustomMarkerValues): AppliedChange;
  /** A changed `hex` deletes the measured colour, which would otherwise override it. */
  updateCustomMarker(markerId: string, values: CustomMarkerValues): AppliedChange;
  /** Also deletes the records that are keyed by `markerId`. */
  deleteCustomMarker(markerId: string): AppliedChange;
}

export function useCustomMarkerActions(): CustomMarkerActions {
  const { stores, services } = useSession();
  const { addSingleMarkers } = useCollectionActions();
  const { customMarkers, measuredColors, ownedMarkers, wishlistItems } = stores;
  return {
    createCustomMarker(values) {
      const id = createCustomMarkerId(services.idGenerator.generateId());
      return combineChanges([customMarkers.saveRecord({ id, ...values }), addSingleMarkers([id])]);
    },
    updateCustomMarker(markerId, values) {
      const isHexChanged = customMarkers.getState().get(markerId)?.hex !== values.hex;
      return combineChanges([
        customMarkers.saveRecord({ id: markerId, ...values }),
        measuredColors.applyChanges({ deletedIds: isHexChanged ? [markerId] : [] }),
      ]);
    },
    deleteCustomMarker: markerId =>
      combineChanges(
        [ownedMarkers, wishlistItems, measuredColors, customMarkers].map(store =>
          store.deleteRecord(markerId),
        ),
      ),
  };
}
