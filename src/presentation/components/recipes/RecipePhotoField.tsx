import Camera from 'lucide-react-native/icons/camera';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoSource } from '../../../domain/ports/imagePicker';
import type { DraftPhotos } from '../../hooks/useDraftPhotos';
import { Box } from '../common/Box';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { PhotoSourceSheet } from '../photos/PhotoSourceSheet';
import { StoredPhoto } from '../photos/StoredPhoto';

interface RecipePhotoFieldProps {
  /** Empty for no photo. */
  photoName: string;
  onChange: (photoName: string) => void;
  draftPhotos: DraftPhotos;
}

export function RecipePhotoField({
  photoName,
  onChange,
  draftPhotos,
}: RecipePhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function replacePhoto(source: PhotoSource): Promise<void> {
    const addedPhotoName = await draftPhotos.addPhoto(source);
    if (addedPhotoName) {
      onChange(addedPhotoName);
    }
  }

  return (
    <Box gap="xs">
      <Text variant="labelStrong">{t('recipes.photo')}</Text>
      {photoName ? (
        <StoredPhoto
          photoName={photoName}
          label={t('recipes.photo')}
          resizeMode="contain"
          height={200}
          marginBottom="xs"
        />
      ) : null}
      <Button
        variant="secondary"
        isCompact
        icon={Camera}
        label={t(photoName ? 'recipes.editor.changePhoto' : 'recipes.editor.addPhoto')}
        isBusy={draftPhotos.isBusy}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <PhotoSourceSheet
          title={t('recipes.photo')}
          onSelect={replacePhoto}
          onRemove={photoName ? () => onChange('') : undefined}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Box>
  );
}
