import Camera from 'lucide-react-native/icons/camera';
import { type ReactElement, useState } from 'react';
import type { PhotoSource } from '../../../domain/ports/imagePicker';
import { IconButton } from '../common/IconButton';
import { PhotoSourceSheet } from './PhotoSourceSheet';

interface NewPhotoButtonProps {
  label: string;
  onSelect: (source: PhotoSource) => void;
}

/** A header button that asks where to get a photo from. */
export function NewPhotoButton({ label, onSelect }: NewPhotoButtonProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <IconButton icon={Camera} label={label} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <PhotoSourceSheet title={label} onSelect={onSelect} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
