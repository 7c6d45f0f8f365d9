import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Marker } from '../../../domain/entities/marker';
import { type Palette, type Scheme, SCHEMES } from '../../../domain/entities/palette';
import { applyScheme } from '../../../domain/palettes/createPalette';
import { listMarkers } from '../../../domain/palettes/paletteColors';
import { Box } from '../common/Box';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { ColorStrip } from '../markers/ColorStrip';
import { SchemeWheel } from './SchemeWheel';
import { usePaletteContext } from './usePaletteContext';

interface SchemeListProps {
  /** Its size and locked colours carry over into the previews. */
  palette: Palette;
  base: Marker;
  onSelect: (scheme: Scheme, preview: Palette) => void;
}

/** Every scheme around `base`, previewed in the user's markers. */
export function SchemeList({ palette, base, onSelect }: SchemeListProps): ReactElement {
  const { t } = useTranslation();
  const context = usePaletteContext();
  const previews = useMemo(
    () => SCHEMES.map(scheme => ({ scheme, preview: applyScheme(palette, base, scheme, context) })),
    [palette, base, context],
  );

  return (
    <Box flexDirection="row" flexWrap="wrap" gap="m">
      {previews.map(({ scheme, preview }) => {
        const name = t(`palettes.schemes.${scheme}.name`);
        const description = t(`palettes.schemes.${scheme}.description`);
        const markers = listMarkers(context.catalog, preview.colors);
        const isSelected = scheme === palette.scheme;
        return (
          <Card key={scheme} isSelected={isSelected} flexGrow={1} flexBasis={270}>
            <Touchable
              aria-label={[name, ...markers.map(({ code }) => code)].join(', ')}
              accessibilityHint={description}
              aria-selected={isSelected}
              onPress={() => onSelect(scheme, preview)}
            >
              <ColorStrip
                colors={markers}
                codePosition="flex-end"
                height={64}
                borderRadius="none"
              />
              <Box
                flexDirection="row"
                alignItems="center"
                gap="m"
                paddingHorizontal="m"
                paddingVertical="s"
              >
                <Box flex={1}>
                  <Text variant="bodyStrong">{name}</Text>
                  <Text variant="caption">{description}</Text>
                </Box>
                <SchemeWheel scheme={scheme} />
              </Box>
            </Touchable>
          </Card>
        );
      })}
    </Box>
  );
}
