import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isUnknownMarker } from '../../../domain/catalog/resolveMarker';
import { getContrastingTextColor } from '../../../domain/color/contrast';
import type { Marker } from '../../../domain/entities/marker';
import { useInkLevel } from '../../hooks/useCollection';
import { MIN_TARGET_SIZE, useAppTheme } from '../../theme/theme';
import { Box } from '../common/Box';
import { Touchable } from '../common/Touchable';
import { useIsOnWishlist } from './useIsOnWishlist';
import { useShoppingActions } from './useShoppingActions';

interface WishlistButtonProps {
  marker: Marker;
  /** The swatch colour behind the button. When set, the heart is black or white by contrast. */
  backgroundHex?: string;
}

/** A heart that is filled while `marker` is on the wishlist. An owned or unknown marker has none. */
export function WishlistButton({
  marker,
  backgroundHex,
}: WishlistButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isOwned = useInkLevel(marker.inkId) !== undefined;
  const isOnWishlist = useIsOnWishlist(marker);
  const { toggleWishlistItem } = useShoppingActions();
  if (isOwned || isUnknownMarker(marker)) {
    return null;
  }
  const themeColor = isOnWishlist ? colors.accentText : colors.textMuted;
  const color = backgroundHex ? getContrastingTextColor(backgroundHex) : themeColor;
  return (
    <Touchable
      role="checkbox"
      aria-label={t('shopping.wishlist.toggle', { code: marker.code })}
      aria-checked={isOnWishlist}
      onPress={() => toggleWishlistItem(marker)}
      width={MIN_TARGET_SIZE}
      height={MIN_TARGET_SIZE}
      alignItems="center"
      justifyContent="center"
    >
      <Box pointerEvents="none">
        <Heart size={22} strokeWidth={1.8} color={color} fill={isOnWishlist ? color : 'none'} />
      </Box>
    </Touchable>
  );
}
