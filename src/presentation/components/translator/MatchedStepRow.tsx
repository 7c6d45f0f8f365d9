import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getMatchQuality } from '../../../domain/matching/matchQuality';
import type { MatchedStep } from '../../../domain/recipes/translateRecipe';
import { useInkLevel } from '../../hooks/useCollection';
import { useFormatters } from '../../hooks/useFormatters';
import { Box } from '../common/Box';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { describeMarker, joinDetails } from '../markers/markerText';
import { QualityLabel } from '../markers/QualityLabel';
import { StepSwatches } from './StepSwatches';

interface MatchedStepRowProps {
  step: MatchedStep;
  /** Gives the name a line of its own, above the brand and the quality. */
  isNarrow: boolean;
  onPress: () => void;
}

export function MatchedStepRow({ step, isNarrow, onPress }: MatchedStepRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDeltaE } = useFormatters();
  const { source, marker, deltaE, warning } = step;
  const status = joinDetails(
    useInkLevel(marker.inkId) === 'low' && t('markers.inkLevel.low'),
    marker.isMeasured && t('markers.measured'),
  );
  const quality =
    deltaE !== undefined &&
    `${t(`markers.quality.${getMatchQuality(deltaE)}`)}, ${formatDeltaE(deltaE)}`;
  const warningText =
    warning &&
    t(`translator.warnings.${warning.kind}`, {
      code: marker.code,
      otherCode: warning.otherStep.marker.code,
      otherSourceCode: warning.otherStep.source.code,
    });
  const name = <Text numberOfLines={2}>{marker.name || marker.code}</Text>;

  return (
    <Touchable
      aria-label={`${source.code}: ${describeMarker(t, marker, status, quality, warningText)}`}
      onPress={() => onPress()}
      paddingHorizontal="m"
      paddingVertical="s"
      gap="s"
    >
      <Box flexDirection="row" alignItems="center" gap="m">
        <StepSwatches source={source} marker={marker} />
        <Box flex={1}>
          {isNarrow && name}
          <Box
            flexDirection="row"
            flexWrap={isNarrow ? 'wrap' : 'nowrap'}
            alignItems={isNarrow ? 'flex-start' : 'center'}
            justifyContent="flex-end"
            columnGap="s"
          >
            <Box flexGrow={1} flexShrink={1}>
              {!isNarrow && name}
              <Text variant="caption">{joinDetails(marker.brandName, status)}</Text>
            </Box>
            {deltaE !== undefined && <QualityLabel deltaE={deltaE} />}
          </Box>
        </Box>
      </Box>
      {warningText ? (
        <Box flexDirection="row" gap="s">
          <Icon icon={TriangleAlert} size={15} color="accentText" />
          <Text variant="captionStrong" color="accentText" flex={1}>
            {warningText}
          </Text>
        </Box>
      ) : null}
    </Touchable>
  );
}
