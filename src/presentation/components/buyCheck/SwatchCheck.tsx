import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DecodedPhoto } from '../../../data/photos/decodePhoto';
import { convertHexToLab } from '../../../domain/color/lab';
import type { Marker } from '../../../domain/entities/marker';
import { checkColor } from '../../../domain/shopping/buyCheck';
import { useCollection } from '../../hooks/useCollection';
import { useOpenMarker } from '../../navigation/useAppNavigation';
import { Button } from '../common/Button';
import { Footer } from '../common/Footer';
import { Notice } from '../common/Notice';
import { PrivacyNote } from '../common/PrivacyNote';
import { ScrollContent } from '../common/ScrollContent';
import { ColorSampler } from '../photos/ColorSampler';
import { PhotoLayout } from '../photos/PhotoLayout';
import { useColorSampling } from '../photos/useColorSampling';
import { UnownedMarkerPicker } from '../shopping/UnownedMarkerPicker';
import { useShoppingActions } from '../shopping/useShoppingActions';
import { NearbyMarkers } from './NearbyMarkers';
import { VerdictCard } from './VerdictCard';

interface SwatchCheckProps {
  photo: DecodedPhoto;
  onClose: () => void;
}

/** Leaves room for the whole VerdictCard on a small phone. */
const PHOTO_HEIGHT_SHARE = 0.45;

/** The verdict for a colour that the user taps in a photo. */
export function SwatchCheck({ photo, onClose }: SwatchCheckProps): ReactElement {
  const { t } = useTranslation();
  const openMarker = useOpenMarker();
  const collection = useCollection();
  const { addBoughtMarker } = useShoppingActions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const sampling = useColorSampling(photo.pixels);
  const { sample } = sampling;
  const sampleLab = sample && convertHexToLab(sample.hex);
  const buyCheck = sampleLab && checkColor(sampleLab, collection);

  function finishPurchase(marker: Marker): void {
    addBoughtMarker(marker);
    onClose();
  }

  return (
    <PhotoLayout
      photo={<ColorSampler photo={photo} sampling={sampling} />}
      imageSize={photo.pixels}
      maxHeightShare={PHOTO_HEIGHT_SHARE}
    >
      <ScrollContent>
        {sample && buyCheck ? (
          <>
            <VerdictCard
              color={sample}
              caption={t('buyCheck.inPhoto')}
              buyCheck={buyCheck}
              isCompact
              onOpenMarker={openMarker}
            />
            <NearbyMarkers matches={buyCheck.otherMatches} referenceHex={sample.hex} />
          </>
        ) : (
          <Notice title={t('buyCheck.tapHint.title')} message={t('buyCheck.tapHint.message')} />
        )}
        <PrivacyNote message={t('photos.notSaved')} />
      </ScrollContent>
      <Footer>
        <Button flex={1} variant="secondary" label={t('buyCheck.typeCode')} onPress={onClose} />
        {sample && (
          <Button flex={1} label={t('buyCheck.bought')} onPress={() => setIsPickerOpen(true)} />
        )}
      </Footer>
      {isPickerOpen && (
        <UnownedMarkerPicker
          title={t('buyCheck.whichMarker')}
          referenceLab={sampleLab}
          onSelect={finishPurchase}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </PhotoLayout>
  );
}
