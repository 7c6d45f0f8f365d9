import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Marker } from '../../../domain/entities/marker';
import { Box } from '../common/Box';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { Swatch } from '../markers/Swatch';
import { SwatchText } from '../markers/SwatchText';
import { SHADE_SWATCH_LAYOUT, ShadeColumn } from './ShadeColumn';

interface ShadesSectionProps {
  marker: Marker;
  onOpenMarker: (marker: Marker) => void;
}

export function ShadesSection({ marker, onOpenMarker }: ShadesSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('markerDetail.shades.title')}>
      <Box flexDirection="row">
        <ShadeColumn marker={marker} direction="lighter" onOpenMarker={onOpenMarker} />
        <Box flex={1}>
          <Swatch color={marker} hasOutline={false} {...SHADE_SWATCH_LAYOUT}>
            <SwatchText backgroundHex={marker.hex} variant="code">
              {marker.code}
            </SwatchText>
          </Swatch>
          <Text variant="captionStrong" textAlign="center">
            {t('markerDetail.shades.current')}
          </Text>
        </Box>
        <ShadeColumn marker={marker} direction="darker" onOpenMarker={onOpenMarker} />
      </Box>
    </Section>
  );
}
