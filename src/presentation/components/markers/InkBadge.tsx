import Check from 'lucide-react-native/icons/check';
import Droplet from 'lucide-react-native/icons/droplet';
import DropletOff from 'lucide-react-native/icons/droplet-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { InkLevel } from '../../../domain/entities/ownedMarker';
import { Box } from '../common/Box';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

interface InkBadgeProps {
  inkLevel: InkLevel;
  isIconOnly: boolean;
}

const INK_ICONS = { full: Check, low: Droplet, dry: DropletOff };

/** Marks an owned ink in the top right corner of its swatch. */
export function InkBadge({ inkLevel, isIconOnly }: InkBadgeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Box
      position="absolute"
      top={3}
      right={3}
      flexDirection="row"
      alignItems="center"
      padding="xxs"
      borderRadius="round"
      backgroundColor="overlay"
    >
      <Icon icon={INK_ICONS[inkLevel]} size={isIconOnly ? 9 : 12} color="onOverlay" />
      {inkLevel !== 'full' && !isIconOnly && (
        <Text
          variant="microStrong"
          color="onOverlay"
          marginLeft="xxs"
          marginRight="xs"
          maxFontSizeMultiplier={1}
        >
          {t(`markers.inkBadge.${inkLevel}`)}
        </Text>
      )}
    </Box>
  );
}
