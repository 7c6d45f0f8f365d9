import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CheckedMarker } from '../../../domain/shopping/setCheck';
import { useInkLevel } from '../../hooks/useCollection';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenMarker } from '../../navigation/useAppNavigation';
import { MarkerRow } from '../markers/MarkerRow';
import { joinDetails } from '../markers/markerText';
import { formatFullName } from './shoppingText';
import { WishlistButton } from './WishlistButton';

/** A marker of a set. A near duplicate is drawn beside the owned marker that it resembles. */
export function CheckedMarkerRow({ marker, duplicate }: CheckedMarker): ReactElement {
  const { t } = useTranslation();
  const { formatDeltaE } = useFormatters();
  const openMarker = useOpenMarker();
  const isDuplicateDry = useInkLevel((duplicate?.marker ?? marker).inkId) === 'dry';
  const note =
    duplicate &&
    joinDetails(
      t('shopping.sets.like', { marker: formatFullName(duplicate.marker) }),
      duplicate.deltaE !== undefined && formatDeltaE(duplicate.deltaE),
      isDuplicateDry && t('markers.inkLevel.dry'),
    );
  return (
    <MarkerRow
      marker={marker}
      referenceHex={duplicate?.marker.hex}
      note={note}
      trailing={<WishlistButton marker={marker} />}
      onPress={openMarker}
    />
  );
}
