import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parseHexInput } from '../../../domain/collection/customMarkers';
import type { CustomMarkerValues } from '../../../domain/entities/customMarker';
import { useAppTheme } from '../../theme/theme';
import { Box } from '../common/Box';
import { Swatch } from '../markers/Swatch';
import { SwatchText } from '../markers/SwatchText';

interface CustomMarkerPreviewProps {
  control: Control<CustomMarkerValues>;
}

/** The swatch of the marker being edited. Empty fields show their labels. */
export function CustomMarkerPreview({ control }: CustomMarkerPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [brandName, code, name, hexInput] = useWatch({
    control,
    name: ['brandName', 'code', 'name', 'hex'],
  });
  const hex = parseHexInput(hexInput);
  const backgroundHex = hex ?? colors.surfaceRaised;
  const colorLabel = hex ?? t('customMarkers.noColor');
  return (
    <Swatch
      accessible
      role="img"
      aria-label={t('customMarkers.preview', { color: colorLabel })}
      color={{ hex: backgroundHex }}
      padding="l"
      borderRadius="card"
    >
      <SwatchText backgroundHex={backgroundHex} variant="label">
        {brandName.trim() || t('markers.brand')}
      </SwatchText>
      <SwatchText backgroundHex={backgroundHex} variant="display">
        {code.trim() || t('customMarkers.code')}
      </SwatchText>
      <Box flexDirection="row" alignItems="center" gap="m" minHeight={24}>
        <SwatchText backgroundHex={backgroundHex} variant="stackTitle" flex={1}>
          {name}
        </SwatchText>
        <SwatchText backgroundHex={backgroundHex} variant="captionStrong">
          {colorLabel}
        </SwatchText>
      </Box>
    </Swatch>
  );
}
