import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasColor } from '../../../domain/entities/marker';
import type { MissingStep } from '../../../domain/recipes/translateRecipe';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenMarker } from '../../navigation/useAppNavigation';
import { Box } from '../common/Box';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { MarkerRow } from '../markers/MarkerRow';
import { joinDetails } from '../markers/markerText';
import { WishlistButton } from '../shopping/WishlistButton';
import { StepSwatches } from './StepSwatches';

interface MissingStepRowProps {
  step: MissingStep;
  onPress: () => void;
}

export function MissingStepRow({ step, onPress }: MissingStepRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDeltaE } = useFormatters();
  const openMarker = useOpenMarker();
  const { source } = step;
  const { marker, deltaE } = step.suggestion;
  const reason = t(
    hasColor(source) ? 'translator.missing.noMatch' : 'translator.missing.noBlender',
  );
  return (
    <>
      <Touchable
        aria-label={`${source.code}: ${t('translator.missing.title')}, ${reason}`}
        onPress={() => onPress()}
        flexDirection="row"
        alignItems="center"
        gap="m"
        paddingHorizontal="m"
        paddingVertical="s"
      >
        <StepSwatches source={source} />
        <Box flex={1}>
          <Text variant="bodyStrong">{t('translator.missing.title')}</Text>
          <Text variant="caption">{reason}</Text>
        </Box>
      </Touchable>
      <Box marginHorizontal="m" marginBottom="m" borderRadius="swatch" backgroundColor="background">
        <MarkerRow
          marker={marker}
          note={joinDetails(
            t('translator.missing.suggestion'),
            deltaE !== undefined && formatDeltaE(deltaE),
          )}
          trailing={<WishlistButton marker={marker} />}
          onPress={openMarker}
        />
      </Box>
    </>
  );
}
