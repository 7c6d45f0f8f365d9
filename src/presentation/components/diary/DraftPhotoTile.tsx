import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { COMPACT_FONT_SCALE } from '../../theme/theme';
import { ActionSheet } from '../common/ActionSheet';
import { Box } from '../common/Box';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { StoredPhoto } from '../photos/StoredPhoto';

interface DraftPhotoTileProps {
  photoName: string;
  label: string;
  size: number;
  isCover: boolean;
  onSetCover: () => void;
  onRemove: () => void;
}

/** A photo in the editor. Pressing it opens its actions. */
export function DraftPhotoTile({
  photoName,
  label,
  size,
  isCover,
  onSetCover,
  onRemove,
}: DraftPhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const actions = [
    {
      icon: ImageIcon,
      label: t('diary.photos.setCover'),
      onPress: onSetCover,
      isDisabled: isCover,
    },
    { icon: Trash, label: t('photos.removePhoto'), onPress: onRemove, isDestructive: true },
  ];
  return (
    <>
      <Touchable
        aria-label={t('common.moreOptions', { title: label })}
        onPress={() => setIsSheetOpen(true)}
        borderRadius="swatch"
        overflow="hidden"
      >
        <StoredPhoto
          aria-hidden
          isThumbnail
          photoName={photoName}
          label={label}
          width={size}
          height={size}
        />
        <Box
          position="absolute"
          top={0}
          right={0}
          margin="xs"
          padding="xs"
          borderRadius="round"
          backgroundColor="overlay"
        >
          <Icon icon={Ellipsis} size={14} color="onOverlay" />
        </Box>
        {isCover && (
          <Box position="absolute" bottom={0} width={size} padding="xxs" backgroundColor="overlay">
            <Text
              variant="microStrong"
              color="onOverlay"
              textAlign="center"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {t('diary.photos.cover')}
            </Text>
          </Box>
        )}
      </Touchable>
      {isSheetOpen && (
        <ActionSheet title={label} actions={actions} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
