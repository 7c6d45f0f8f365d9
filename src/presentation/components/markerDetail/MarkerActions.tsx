import Pencil from 'lucide-react-native/icons/pencil';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasColor, isCustomMarker, type Marker } from '../../../domain/entities/marker';
import { useInkLevel } from '../../hooks/useCollection';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { IconButton } from '../common/IconButton';
import { WishlistButton } from '../shopping/WishlistButton';

interface MarkerActionsProps {
  marker: Marker;
}

/** The icon buttons in the header of a marker's detail. */
export function MarkerActions({ marker }: MarkerActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const inkLevel = useInkLevel(marker.inkId);
  const isUsable = hasColor(marker) && inkLevel !== undefined && inkLevel !== 'dry';
  return (
    <>
      {isCustomMarker(marker) && (
        <IconButton
          icon={Pencil}
          label={t('common.edit')}
          backgroundHex={marker.hex}
          onPress={() => navigation.navigate('CustomMarkerEditor', { markerId: marker.id })}
        />
      )}
      {isUsable && (
        <IconButton
          icon={SwatchBook}
          label={t('markerDetail.startPalette')}
          backgroundHex={marker.hex}
          onPress={() => navigation.navigate('SchemePicker', { baseMarkerId: marker.id })}
        />
      )}
      <WishlistButton marker={marker} backgroundHex={marker.hex} />
    </>
  );
}
