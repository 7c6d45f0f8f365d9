import { useTranslation } from 'react-i18next';
import type { InkLevel } from '../../../domain/entities/ownedMarker';
import type { BuyCheck } from '../../../domain/shopping/buyCheck';
import { useFormatters } from '../../hooks/useFormatters';
import { formatFullName } from '../shopping/shoppingText';

/** Explains a verdict. `inkLevel` belongs to the owned marker that decided it. */
export function useVerdictMessage(buyCheck: BuyCheck, inkLevel: InkLevel): string {
  const { t } = useTranslation();
  const { formatDeltaE } = useFormatters();
  const { verdict, nearestMatch } = buyCheck;
  if (verdict === 'owned') {
    return t(`buyCheck.ink.${inkLevel}`);
  }
  if (!nearestMatch) {
    return t('buyCheck.messages.nothingToCompare');
  }
  const marker = formatFullName(nearestMatch.marker);
  const comparison =
    nearestMatch.deltaE === undefined
      ? t('buyCheck.messages.blender', { marker })
      : t(`buyCheck.messages.${verdict}`, { marker, deltaE: formatDeltaE(nearestMatch.deltaE) });
  return inkLevel === 'full' ? comparison : `${comparison} ${t(`buyCheck.ink.${inkLevel}`)}`;
}
