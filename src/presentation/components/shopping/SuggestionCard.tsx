import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getMatchQuality } from '../../../domain/matching/matchQuality';
import type { PurchaseSuggestion } from '../../../domain/shopping/buyNext';
import { preferOwnedSeries } from '../../../domain/shopping/ownedBrands';
import { useCatalog, useCollection, useInkLevel } from '../../hooks/useCollection';
import { useOpenMarker } from '../../navigation/useAppNavigation';
import { ComparedSwatch } from '../buyCheck/ComparedSwatch';
import { Box } from '../common/Box';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { joinDetails } from '../markers/markerText';
import { WishlistButton } from './WishlistButton';

interface SuggestionCardProps {
  suggestion: PurchaseSuggestion;
  /** Starts at 1. */
  rank: number;
}

/** A suggested marker touching the nearest usable one, with the reason below them. */
export function SuggestionCard({ suggestion, rank }: SuggestionCardProps): ReactElement {
  const { t } = useTranslation();
  const openMarker = useOpenMarker();
  const { nearestMatch, improvedInkCount } = suggestion;
  const marker = preferOwnedSeries(useCatalog(), useCollection(), suggestion.marker);
  const isDry = useInkLevel(marker.inkId) === 'dry';

  return (
    <Card>
      <Box flexDirection="row">
        <ComparedSwatch
          color={marker}
          caption={joinDetails(
            t('shopping.buyNext.rank', { rank }),
            isDry && t('markers.inkLevel.dry'),
          )}
          onOpenMarker={openMarker}
        />
        <ComparedSwatch
          color={nearestMatch.marker}
          caption={t('buyCheck.yours')}
          onOpenMarker={openMarker}
        />
      </Box>
      <Box flexDirection="row" alignItems="center" paddingRight="xs">
        <Box accessible flex={1} padding="m">
          <Text variant="labelStrong">
            {t(`shopping.buyNext.nearest.${getMatchQuality(nearestMatch.deltaE)}`, {
              marker: nearestMatch.marker.code,
            })}
          </Text>
          {improvedInkCount > 0 && (
            <Text variant="caption">
              {t('shopping.buyNext.improves', { count: improvedInkCount })}
            </Text>
          )}
        </Box>
        <WishlistButton marker={marker} />
      </Box>
    </Card>
  );
}
