import CircleCheck from 'lucide-react-native/icons/circle-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Marker } from '../../../domain/entities/marker';
import type { BuyCheck } from '../../../domain/shopping/buyCheck';
import { useRecord } from '../../hooks/useRecords';
import { Box } from '../common/Box';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { joinDetails } from '../markers/markerText';
import { type ComparedColor, ComparedSwatch } from './ComparedSwatch';
import { useVerdictMessage } from './useVerdictMessage';

interface VerdictCardProps {
  /** The colour that was checked. */
  color: ComparedColor;
  caption: string;
  buyCheck: BuyCheck;
  /** Makes the swatches only as high as their text. */
  isCompact: boolean;
  onOpenMarker: (marker: Marker) => void;
}

const VERDICT_ICONS = { new: Sparkles, duplicate: TriangleAlert, owned: CircleCheck };
const SWATCH_HEIGHT = 190;

/** The checked colour touching the nearest owned marker, with the verdict below them. */
export function VerdictCard({
  color,
  caption,
  buyCheck,
  isCompact,
  onOpenMarker,
}: VerdictCardProps): ReactElement {
  const { t } = useTranslation();
  const { verdict, nearestMatch } = buyCheck;
  const checkedMarkerId = 'id' in color ? color.id : undefined;
  const ownedMarker = useRecord('ownedMarkers', nearestMatch?.marker.id ?? checkedMarkerId);
  const inkLevel = ownedMarker?.inkLevel ?? 'full';
  const message = useVerdictMessage(buyCheck, inkLevel);
  const ownedCaption = joinDetails(
    t('buyCheck.yours'),
    inkLevel !== 'full' && t(`markers.inkLevel.${inkLevel}`),
  );

  return (
    <Card isSelected={verdict !== 'new'}>
      <Box flexDirection="row" minHeight={isCompact ? undefined : SWATCH_HEIGHT}>
        <ComparedSwatch
          color={color}
          caption={verdict === 'owned' ? ownedCaption : caption}
          onOpenMarker={onOpenMarker}
        />
        {nearestMatch && (
          <ComparedSwatch
            color={nearestMatch.marker}
            caption={ownedCaption}
            onOpenMarker={onOpenMarker}
          />
        )}
      </Box>
      <Box accessible role="alert" aria-live="polite" flexDirection="row" padding="m" gap="m">
        <Icon icon={VERDICT_ICONS[verdict]} color="accentText" />
        <Box flex={1} gap="xxs">
          <Text variant="bodyStrong">{t(`buyCheck.verdicts.${verdict}`)}</Text>
          <Text variant="label" color="textMuted">
            {message}
          </Text>
        </Box>
      </Box>
    </Card>
  );
}
