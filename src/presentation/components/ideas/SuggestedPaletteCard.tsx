import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { PaletteSuggestion } from '../../../domain/ideas/collectionPalettes';
import { applyScheme, EMPTY_PALETTE } from '../../../domain/palettes/createPalette';
import { listMarkers } from '../../../domain/palettes/paletteColors';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Box } from '../common/Box';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { ColorStrip } from '../markers/ColorStrip';
import { joinDetails } from '../markers/markerText';
import { SchemeWheel } from '../palettes/SchemeWheel';
import { usePaletteContext } from '../palettes/usePaletteContext';

interface SuggestedPaletteCardProps {
  suggestion: PaletteSuggestion;
}

/** Previews a suggestion and opens it in the palette editor, where it can be regenerated or saved. */
export function SuggestedPaletteCard({
  suggestion: { base, scheme },
}: SuggestedPaletteCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const context = usePaletteContext();
  const markers = useMemo(
    () => listMarkers(context.catalog, applyScheme(EMPTY_PALETTE, base, scheme, context).colors),
    [base, scheme, context],
  );
  const title = base.name || base.code;
  const details = joinDetails(
    t(`palettes.schemes.${scheme}.name`),
    t('markers.markerCount', { count: markers.length }),
  );

  function openEditor(): void {
    navigation.navigate('PaletteEditor', {
      start: { kind: 'scheme', baseMarkerId: base.id, scheme },
    });
  }

  return (
    <Touchable aria-label={joinDetails(title, details)} onPress={openEditor}>
      <Card>
        <ColorStrip colors={markers} codePosition="flex-end" height={84} borderRadius="none" />
        <Box flexDirection="row" alignItems="center" padding="m" gap="m">
          <Box flex={1}>
            <Text variant="bodyStrong" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="caption">{details}</Text>
          </Box>
          <SchemeWheel scheme={scheme} />
        </Box>
      </Card>
    </Touchable>
  );
}
