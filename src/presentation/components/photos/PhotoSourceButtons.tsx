import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoSource } from '../../../domain/ports/imagePicker';
import { Button } from '../common/Button';

interface PhotoSourceButtonsProps {
  onSelect: (source: PhotoSource) => void;
}

/** "Take a photo" and "Choose a photo", as the children of an EmptyState. */
export function PhotoSourceButtons({ onSelect }: PhotoSourceButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Button icon={Camera} label={t('photos.takePhoto')} onPress={() => onSelect('camera')} />
      <Button
        variant="secondary"
        icon={ImageIcon}
        label={t('photos.choosePhoto')}
        onPress={() => onSelect('gallery')}
      />
    </>
  );
}
