import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { clamp } from '../../../domain/common/clamp';
import { Box } from '../../components/common/Box';
import { IconButton } from '../../components/common/IconButton';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { Text } from '../../components/common/Text';
import { FullScreenPhoto } from '../../components/diary/FullScreenPhoto';
import { OverlayButton } from '../../components/photos/OverlayButton';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ScreenProps } from '../../navigation/routes';
import { COMPACT_FONT_SCALE } from '../../theme/theme';

export function DiaryPhotosScreen({ navigation, route }: ScreenProps<'DiaryPhotos'>): ReactElement {
  const { t } = useTranslation();
  const { photoNames, initialIndex } = route.params;
  const [photoIndex, setPhotoIndex] = useState(initialIndex);
  const lastIndex = photoNames.length - 1;
  const label = t('diary.photos.position', { number: photoIndex + 1, total: photoNames.length });
  useAnnouncement(label);

  function changePhoto(indexOffset: number): void {
    setPhotoIndex(clamp(photoIndex + indexOffset, 0, lastIndex));
  }

  return (
    <ScreenFrame>
      <Box flex={1}>
        <FullScreenPhoto
          key={photoIndex}
          photoName={photoNames[photoIndex]}
          label={label}
          onSwipe={changePhoto}
        />
        <Box position="absolute" top={0} left={0} margin="m">
          <OverlayButton icon={X} label={t('common.close')} onPress={navigation.goBack} />
        </Box>
        {lastIndex > 0 && (
          <Box
            position="absolute"
            bottom={0}
            alignSelf="center"
            flexDirection="row"
            alignItems="center"
            marginBottom="l"
            borderRadius="round"
            backgroundColor="overlay"
          >
            <IconButton
              icon={ChevronLeft}
              color="onOverlay"
              label={t('diary.photos.previous')}
              isDisabled={photoIndex === 0}
              onPress={() => changePhoto(-1)}
            />
            <Text variant="label" color="onOverlay" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {label}
            </Text>
            <IconButton
              icon={ChevronRight}
              color="onOverlay"
              label={t('diary.photos.next')}
              isDisabled={photoIndex === lastIndex}
              onPress={() => changePhoto(1)}
            />
          </Box>
        )}
      </Box>
    </ScreenFrame>
  );
}
