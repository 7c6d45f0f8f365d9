import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoSource } from '../../../domain/ports/imagePicker';
import { ActionSheet, type SheetAction } from '../common/ActionSheet';

interface PhotoSourceSheetProps {
  title: string;
  onSelect: (source: PhotoSource) => void;
  /** Adds a "Remove photo" action. */
  onRemove?: () => void;
  onClose: () => void;
}

export function PhotoSourceSheet({
  title,
  onSelect,
  onRemove,
  onClose,
}: PhotoSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const actions: SheetAction[] = [
    { icon: Camera, label: t('photos.takePhoto'), onPress: () => onSelect('camera') },
    { icon: ImageIcon, label: t('photos.choosePhoto'), onPress: () => onSelect('gallery') },
  ];
  if (onRemove) {
    actions.push({
      icon: Trash,
      label: t('photos.removePhoto'),
      onPress: onRemove,
      isDestructive: true,
    });
  }
  return <ActionSheet title={title} actions={actions} onClose={onClose} />;
}
