import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type DecodedPhoto, decodePhoto } from '../../../data/photos/decodePhoto';
import type { PhotoSource } from '../../../domain/ports/imagePicker';
import { CodeEntry } from '../../components/buyCheck/CodeEntry';
import { SwatchCheck } from '../../components/buyCheck/SwatchCheck';
import { Box } from '../../components/common/Box';
import { LoadingState } from '../../components/common/LoadingState';
import { StackScreen } from '../../components/common/StackScreen';
import { NewPhotoButton } from '../../components/photos/NewPhotoButton';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';

export function BuyCheckScreen(): ReactElement {
  const { t } = useTranslation();
  const { isBusy, pickPhoto } = usePhotoPicker();
  const [scan, setScan] = useState<{ photo: DecodedPhoto; scanNumber: number }>();

  /** A cancelled or failed pick keeps the current photo or code. */
  async function scanSwatch(source: PhotoSource): Promise<void> {
    const photo = await pickPhoto(source, decodePhoto);
    if (photo) {
      setScan({ photo, scanNumber: (scan?.scanNumber ?? 0) + 1 });
    }
  }

  return (
    <StackScreen
      title={t('buyCheck.title')}
      actions={<NewPhotoButton label={t('buyCheck.scan')} onSelect={scanSwatch} />}
      isFullWidth={scan !== undefined}
    >
      <Box flex={1} aria-hidden={isBusy}>
        {scan ? (
          <SwatchCheck
            key={scan.scanNumber}
            photo={scan.photo}
            onClose={() => setScan(undefined)}
          />
        ) : (
          <CodeEntry onScan={scanSwatch} />
        )}
      </Box>
      {isBusy && (
        <Box backgroundColor="background" style={StyleSheet.absoluteFill}>
          <LoadingState message={t('photos.reading')} />
        </Box>
      )}
    </StackScreen>
  );
}
