import { type ComponentProps, type ReactElement, useMemo } from 'react';
import type { Marker } from '../../../domain/entities/marker';
import { preferOwnedSeries } from '../../../domain/shopping/ownedBrands';
import { useCatalog, useCollection } from '../../hooks/useCollection';
import { MarkerPicker } from '../markers/MarkerPicker';

interface UnownedMarkerPickerProps extends Pick<
  ComponentProps<typeof MarkerPicker>,
  'title' | 'referenceLab' | 'onSelect' | 'onClose'
> {
  /** When set, the sheet stays open and marks the inks of these markers. */
  selectedMarkers?: readonly Marker[];
}

/** Offers the inks that the user does not own. `onSelect` gets each in their usual series. */
export function UnownedMarkerPicker({
  selectedMarkers,
  onSelect,
  ...pickerProps
}: UnownedMarkerPickerProps): ReactElement {
  const catalog = useCatalog();
  const collection = useCollection();
  const unownedInks = useMemo(
    () => catalog.inks.filter(ink => !collection.ownedInksById.has(ink.inkId)),
    [catalog, collection],
  );
  const selectedInkIds = new Set(selectedMarkers?.map(({ inkId }) => inkId));
  const selectedIds = unownedInks.filter(ink => selectedInkIds.has(ink.inkId)).map(({ id }) => id);
  return (
    <MarkerPicker
      {...pickerProps}
      markers={unownedInks}
      isMultiSelect={selectedMarkers !== undefined}
      selectedIds={selectedIds}
      onSelect={ink => onSelect(preferOwnedSeries(catalog, collection, ink))}
    />
  );
}
