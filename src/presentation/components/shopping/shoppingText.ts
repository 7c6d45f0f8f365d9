import type { TFunction } from 'i18next';
import type { Marker } from '../../../domain/entities/marker';
import type { Refill } from '../../../domain/shopping/refills';
import { formatBrandAndSeries } from '../markers/markerText';
import type { ShoppingList } from './useShoppingList';

/** "Copic Sketch RV29 Crimson". */
export function formatFullName(marker: Marker): string {
  return `${formatBrandAndSeries(marker)} ${marker.code} ${marker.name}`.trim();
}

function formatRefill(t: TFunction, { marker, inkLevel, refillNote }: Refill): string {
  const line = `${formatFullName(marker)} (${t(`markers.inkLevel.${inkLevel}`)})`;
  return refillNote ? `${line}: ${refillNote.replace(/\s+/g, ' ')}` : line;
}

/** Returns the list as plain text, with one line per marker. */
export function formatShoppingList(t: TFunction, shoppingList: ShoppingList): string {
  const { wishlistMarkers, refills } = shoppingList;
  const paragraphs = [
    { title: t('shopping.wishlist.title'), lines: wishlistMarkers.map(formatFullName) },
    { title: t('shopping.refills.title'), lines: refills.map(refill => formatRefill(t, refill)) },
  ]
    .filter(({ lines }) => lines.length > 0)
    .map(({ title, lines }) => [title, ...lines.map(line => `- ${line}`)].join('\n'));
  return [t('shopping.title'), ...paragraphs].join('\n\n');
}
