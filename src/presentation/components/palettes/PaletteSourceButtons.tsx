import Blend from 'lucide-react-native/icons/blend';
import ImageIcon from 'lucide-react-native/icons/image';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoSource } from '../../../domain/ports/imagePicker';
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { COMPACT_FONT_SCALE } from '../../theme/theme';
import { Box } from '../common/Box';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { PhotoSourceSheet } from '../photos/PhotoSourceSheet';

interface PaletteSourceButtonsProps {
  onPickPhoto: (source: PhotoSource) => void;
}

/** The three ways to start a palette. */
export function PaletteSourceButtons({ onPickPhoto }: PaletteSourceButtonsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isCompact = useIsPhoneLandscape();
  const [isPhotoSheetOpen, setIsPhotoSheetOpen] = useState(false);
  const buttons = [
    { source: 'scheme', icon: Blend, onPress: () => navigation.navigate('SchemePicker') },
    { source: 'scene', icon: MountainSnow, onPress: () => navigation.navigate('SceneGallery') },
    { source: 'photo', icon: ImageIcon, onPress: () => setIsPhotoSheetOpen(true) },
  ] as const;

  return (
    <Box flexDirection="row" gap="s">
      {buttons.map(({ source, icon, onPress }) => (
        <Card key={source} flex={1}>
          <Touchable
            onPress={onPress}
            flexGrow={1}
            alignItems="center"
            flexDirection={isCompact ? 'row' : 'column'}
            justifyContent="center"
            rowGap="xs"
            columnGap="s"
            paddingVertical={isCompact ? 'm' : 'l'}
            paddingHorizontal="xs"
          >
            <Icon icon={icon} size={24} color="accentText" />
            <Text variant="bodyStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {t(`palettes.sources.${source}`)}
            </Text>
          </Touchable>
        </Card>
      ))}
      {isPhotoSheetOpen && (
        <PhotoSourceSheet
          title={t('palettes.photo.title')}
          onSelect={onPickPhoto}
          onClose={() => setIsPhotoSheetOpen(false)}
        />
      )}
    </Box>
  );
}
