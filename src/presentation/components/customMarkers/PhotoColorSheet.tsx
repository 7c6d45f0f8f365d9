import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DecodedPhoto } from '../../../data/photos/decodePhoto';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useIsTablet } from '../../hooks/useIsTablet';
import { Box } from '../common/Box';
import { Button } from '../common/Button';
import { Footer } from '../common/Footer';
import { Notice } from '../common/Notice';
import { PrivacyNote } from '../common/PrivacyNote';
import { ScrollContent } from '../common/ScrollContent';
import { Sheet } from '../common/Sheet';
import { Swatch } from '../markers/Swatch';
import { SwatchText } from '../markers/SwatchText';
import { ColorSampler } from '../photos/ColorSampler';
import { PhotoLayout } from '../photos/PhotoLayout';
import { useColorSampling } from '../photos/useColorSampling';

interface PhotoColorSheetProps {
  photo: DecodedPhoto;
  onSelect: (hex: string) => void;
  onClose: () => void;
}

/** At full height, the two columns of PhotoLayout would be tall and narrow. */
const WIDE_TABLET_CONTENT_HEIGHT = 400;

export function PhotoColorSheet({ photo, onSelect, onClose }: PhotoColorSheetProps): ReactElement {
  const { t } = useTranslation();
  const sampling = useColorSampling(photo.pixels);
  const { sample } = sampling;
  const isTablet = useIsTablet();
  const isWideTablet = useIsLandscape() && isTablet;

  function selectSample(): void {
    if (sample) {
      onSelect(sample.hex);
      onClose();
    }
  }

  return (
    <Sheet title={t('customMarkers.photo.pick')} isFullHeight={!isWideTablet} onClose={onClose}>
      <Box flexGrow={1} minHeight={isWideTablet ? WIDE_TABLET_CONTENT_HEIGHT : 0}>
        <PhotoLayout
          photo={<ColorSampler photo={photo} sampling={sampling} />}
          imageSize={photo.pixels}
        >
          <ScrollContent gap="m" paddingBottom="none">
            {sample ? (
              <Swatch
                color={sample}
                flexGrow={1}
                justifyContent="flex-end"
                padding="m"
                borderRadius="card"
              >
                <SwatchText backgroundHex={sample.hex} variant="title">
                  {sample.hex}
                </SwatchText>
              </Swatch>
            ) : (
              <Notice message={t('customMarkers.photo.hint')} />
            )}
            <PrivacyNote message={t('photos.notSaved')} />
          </ScrollContent>
          <Footer>
            <Button flex={1} variant="secondary" label={t('common.cancel')} onPress={onClose} />
            <Button
              flex={2}
              label={t('customMarkers.photo.use')}
              isDisabled={!sample}
              onPress={selectSample}
            />
          </Footer>
        </PhotoLayout>
      </Box>
    </Sheet>
  );
}
