import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isCustomMarker, type Marker } from '../../../domain/entities/marker';
import { Box } from '../common/Box';
import { Swatch } from '../markers/Swatch';
import { SwatchText } from '../markers/SwatchText';

interface ColorComparisonProps {
  marker: Marker;
  measuredHex: string;
}

/** A marker's catalog colour touching its measured colour. */
export function ColorComparison({ marker, measuredHex }: ColorComparisonProps): ReactElement {
  const { t } = useTranslation();
  const halves = [
    {
      label: t(isCustomMarker(marker) ? 'measuredColor.entered' : 'markers.scopes.catalog'),
      hex: marker.catalogHex,
    },
    { label: t('markers.measured'), hex: measuredHex },
  ];

  return (
    <Box flexGrow={1} flexDirection="row">
      {halves.map(({ label, hex }) => (
        <Swatch
          key={label}
          accessible
          color={{ hex }}
          hasOutline={false}
          flex={1}
          minHeight={84}
          padding="m"
        >
          <SwatchText backgroundHex={hex} variant="code">
            {label}
          </SwatchText>
          <SwatchText backgroundHex={hex} variant="captionStrong">
            {hex}
          </SwatchText>
        </Swatch>
      ))}
    </Box>
  );
}
