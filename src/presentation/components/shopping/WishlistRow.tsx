import Circle from 'lucide-react-native/icons/circle';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isUnknownMarker } from '../../../domain/catalog/resolveMarker';
import type { Marker } from '../../../domain/entities/marker';
import { useOpenMarker } from '../../navigation/useAppNavigation';
import { IconButton } from '../common/IconButton';
import { MarkerRow } from '../markers/MarkerRow';
import { useShoppingActions } from './useShoppingActions';
import { WishlistButton } from './WishlistButton';

interface WishlistRowProps {
  marker: Marker;
}

export function WishlistRow({ marker }: WishlistRowProps): ReactElement {
  const { t } = useTranslation();
  const openMarker = useOpenMarker();
  const { addBoughtMarker, toggleWishlistItem } = useShoppingActions();
  const controls = isUnknownMarker(marker) ? (
    <IconButton
      icon={X}
      color="textMuted"
      label={t('shopping.wishlist.remove', { code: marker.code })}
      onPress={() => toggleWishlistItem(marker)}
    />
  ) : (
    <>
      <WishlistButton marker={marker} />
      <IconButton
        icon={Circle}
        size={26}
        color="textMuted"
        label={t('shopping.wishlist.tick', { code: marker.code })}
        onPress={() => addBoughtMarker(marker)}
      />
    </>
  );
  return <MarkerRow marker={marker} trailing={controls} onPress={openMarker} />;
}
