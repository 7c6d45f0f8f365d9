import Camera from 'lucide-react-native/icons/camera';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoSource } from '../../../domain/ports/imagePicker';
import { IconButton } from '../common/IconButton';
import { PhotoSourceSheet } from '../photos/PhotoSourceSheet';

interface NewPhotoButtonProps {
  onSelect: (source: PhotoSource) => void;
}

/** A header button that replaces the photo being measured. */
export function NewPhotoButton({ onSelect }: NewPhotoButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t('measuredColor.newPhoto');
  return (
    <>
      <IconButton icon={Camera} label={label} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <PhotoSourceSheet title={label} onSelect={onSelect} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
