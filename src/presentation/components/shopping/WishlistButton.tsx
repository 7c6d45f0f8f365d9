// SCAFFOLD
import type { ReactElement } from 'react';
import type { Marker } from '../../../domain/entities/marker';

interface WishlistButtonProps {
  marker: Marker;
  backgroundHex?: string;
}

export function WishlistButton(_props: WishlistButtonProps): ReactElement | null {
  return null;
}
