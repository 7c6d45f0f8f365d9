import ImagePlus from 'lucide-react-native/icons/image-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { PhotoSource } from '../../../domain/ports/imagePicker';
import { COMPACT_FONT_SCALE, useAppTheme } from '../../theme/theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { PhotoSourceSheet } from '../photos/PhotoSourceSheet';

interface AddPhotoTileProps {
  /** In points. The tile grows to fill the rest of its row. */
  minSize: number;
  isBusy: boolean;
  onSelect: (source: PhotoSource) => void;
}

export function AddPhotoTile({ minSize, isBusy, onSelect }: AddPhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-busy={isBusy}
        disabled={isBusy}
        onPress={() => setIsSheetOpen(true)}
        flexGrow={1}
        flexBasis={minSize}
        minHeight={minSize}
        alignItems="center"
        justifyContent="center"
        gap="xs"
        padding="xs"
        borderRadius="swatch"
        borderWidth={1}
        borderStyle="dashed"
        borderColor="outline"
        backgroundColor="surface"
      >
        {isBusy ? (
          <ActivityIndicator color={colors.accentText} />
        ) : (
          <Icon icon={ImagePlus} color="accentText" />
        )}
        <Text variant="captionStrong" textAlign="center" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t('diary.photos.add')}
        </Text>
      </Touchable>
      {isSheetOpen && (
        <PhotoSourceSheet
          title={t('diary.photos.add')}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
