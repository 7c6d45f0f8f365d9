import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { DiaryFormValues } from '../../../domain/diary/diaryForm';
import { MAX_DIARY_PHOTO_COUNT } from '../../../domain/entities/limits';
import type { PhotoSource } from '../../../domain/ports/imagePicker';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Box } from '../common/Box';
import { Text } from '../common/Text';
import { AddPhotoTile } from './AddPhotoTile';
import { DraftPhotoTile } from './DraftPhotoTile';

interface DiaryPhotosFieldProps {
  control: Control<DiaryFormValues>;
  isBusy: boolean;
  onAddPhoto: (source: PhotoSource) => void;
}

const TILE_SIZE = 82;

export function DiaryPhotosField({
  control,
  isBusy,
  onAddPhoto,
}: DiaryPhotosFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'photoNames' });
  const photoNames = field.value;
  const isAtLimit = photoNames.length >= MAX_DIARY_PHOTO_COUNT;
  const limitText = t('diary.photos.limit', { limit: MAX_DIARY_PHOTO_COUNT });
  useAnnouncement(isAtLimit ? limitText : undefined);

  function listOtherPhotos(photoName: string): string[] {
    return photoNames.filter(otherName => otherName !== photoName);
  }

  return (
    <Box gap="xs">
      <Text variant="labelStrong">{t('diary.photos.label')}</Text>
      <Box flexDirection="row" flexWrap="wrap" gap="s">
        {photoNames.map((photoName, photoIndex) => (
          <DraftPhotoTile
            key={photoName}
            photoName={photoName}
            label={t('diary.photos.position', { number: photoIndex + 1, total: photoNames.length })}
            size={TILE_SIZE}
            isCover={photoIndex === 0}
            onSetCover={() => field.onChange([photoName, ...listOtherPhotos(photoName)])}
            onRemove={() => field.onChange(listOtherPhotos(photoName))}
          />
        ))}
        {!isAtLimit && <AddPhotoTile minSize={TILE_SIZE} isBusy={isBusy} onSelect={onAddPhoto} />}
      </Box>
      <Box flexDirection="row" gap="m">
        <Text variant="caption" flex={1}>
          {isAtLimit ? limitText : t('diary.photos.privacy')}
        </Text>
        <Text variant="caption">
          {photoNames.length}/{MAX_DIARY_PHOTO_COUNT}
        </Text>
      </Box>
    </Box>
  );
}
