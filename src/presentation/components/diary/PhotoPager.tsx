import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type NativeScrollEvent, ScrollView, useWindowDimensions } from 'react-native';
import { clamp } from '../../../domain/common/clamp';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { Box } from '../common/Box';
import { Touchable } from '../common/Touchable';
import { StoredPhoto } from '../photos/StoredPhoto';
import { PhotoBadge } from './PhotoBadge';

interface PhotoPagerProps {
  photoNames: readonly string[];
  onOpenPhoto: (photoIndex: number) => void;
}

const MAX_WINDOW_HEIGHT_FRACTION = 0.5;

/** Shows one photo at a time. Only the current photo and its neighbours are decoded. */
export function PhotoPager({ photoNames, onOpenPhoto }: PhotoPagerProps): ReactElement {
  const { t } = useTranslation();
  const windowSize = useWindowDimensions();
  const [size, handleLayout] = useLayoutSize();
  const scrollRef = useRef<ScrollView>(null);
  const [currentIndex, setCurrentIndex] = useState(0);
  const pageWidth = size?.width ?? windowSize.width;
  const pageHeight = Math.min(pageWidth, windowSize.height * MAX_WINDOW_HEIGHT_FRACTION);
  const photoCount = photoNames.length;

  function updateIndex({ contentOffset }: NativeScrollEvent): void {
    setCurrentIndex(clamp(Math.round(contentOffset.x / pageWidth), 0, photoCount - 1));
  }

  function renderPage(photoName: string, photoIndex: number): ReactElement {
    const label = t('diary.photos.position', { number: photoIndex + 1, total: photoCount });
    return (
      <Touchable
        key={photoName}
        aria-label={label}
        accessibilityHint={t('diary.photos.openHint')}
        onPress={() => onOpenPhoto(photoIndex)}
        width={pageWidth}
        height={pageHeight}
      >
        {Math.abs(photoIndex - currentIndex) <= 1 && (
          <StoredPhoto
            aria-hidden
            photoName={photoName}
            label={label}
            resizeMode="contain"
            flex={1}
            borderRadius="none"
          />
        )}
      </Touchable>
    );
  }

  return (
    <Box gap="s">
      <Box onLayout={handleLayout} borderRadius="card" overflow="hidden">
        <ScrollView
          ref={scrollRef}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          onScroll={({ nativeEvent }) => updateIndex(nativeEvent)}
          // Rotation changes pageWidth, which would leave the scroll offset between two pages.
          onContentSizeChange={() =>
            scrollRef.current?.scrollTo({ x: currentIndex * pageWidth, animated: false })
          }
        >
          {photoNames.map(renderPage)}
        </ScrollView>
        <PhotoBadge icon={Maximize2} />
      </Box>
      {photoCount > 1 && (
        <Box aria-hidden flexDirection="row" justifyContent="center" gap="xs">
          {photoNames.map((photoName, photoIndex) => (
            <Box
              key={photoName}
              width={photoIndex === currentIndex ? 18 : 6}
              height={6}
              borderRadius="round"
              backgroundColor={photoIndex === currentIndex ? 'accent' : 'outline'}
            />
          ))}
        </Box>
      )}
    </Box>
  );
}
