import Pipette from 'lucide-react-native/icons/pipette';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type DecodedPhoto, decodePhoto } from '../../../data/photos/decodePhoto';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { Button } from '../common/Button';
import { PhotoSourceSheet } from '../photos/PhotoSourceSheet';
import { PhotoColorSheet } from './PhotoColorSheet';

interface PhotoColorButtonProps {
  onSelect: (hex: string) => void;
}

/** Picks a colour from a photo, which is held only while its sheet is open. */
export function PhotoColorButton({ onSelect }: PhotoColorButtonProps): ReactElement {
  const { t } = useTranslation();
  const { isBusy, pickPhoto } = usePhotoPicker();
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
  const [photo, setPhoto] = useState<DecodedPhoto>();
  return (
    <>
      <Button
        variant="secondary"
        isCompact
        icon={Pipette}
        label={t(isBusy ? 'photos.reading' : 'customMarkers.photo.pick')}
        isBusy={isBusy}
        onPress={() => setIsSourceSheetOpen(true)}
      />
      {isSourceSheetOpen && (
        <PhotoSourceSheet
          title={t('customMarkers.photo.pick')}
          onSelect={source => pickPhoto(source, decodePhoto).then(setPhoto)}
          onClose={() => setIsSourceSheetOpen(false)}
        />
      )}
      {photo && (
        <PhotoColorSheet photo={photo} onSelect={onSelect} onClose={() => setPhoto(undefined)} />
      )}
    </>
  );
}
