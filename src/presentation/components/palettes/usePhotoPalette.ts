import { useTranslation } from 'react-i18next';
import { decodePixels } from '../../../data/photos/decodePhoto';
import { extractPhotoLabSets, PHOTO_ANALYSIS_SIZE } from '../../../domain/palettes/photoColors';
import type { PhotoSource } from '../../../domain/ports/imagePicker';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useAppNavigation } from '../../navigation/useAppNavigation';

interface PhotoPaletteLauncher {
  isBusy: boolean;
  /** Picks a photo and opens the editor with its main colours. The pixels are discarded first. */
  startPhotoPalette(source: PhotoSource): Promise<void>;
}

export function usePhotoPalette(): PhotoPaletteLauncher {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showMessage } = useSnackbar();
  const { isBusy, pickPhoto } = usePhotoPicker();

  async function startPhotoPalette(source: PhotoSource): Promise<void> {
    const labSets = await pickPhoto(source, async image =>
      extractPhotoLabSets(await decodePixels(image, PHOTO_ANALYSIS_SIZE)),
    );
    if (labSets?.[0].length === 0) {
      showMessage(t('palettes.photo.transparent'));
    } else if (labSets) {
      navigation.navigate('PaletteEditor', { start: { kind: 'photo', labSets } });
    }
  }

  return { isBusy, startPhotoPalette };
}
