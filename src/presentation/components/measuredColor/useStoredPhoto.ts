import { useEffect, useState } from 'react';
import { type DecodedPhoto, decodePhoto } from '../../../data/photos/decodePhoto';
import { useSession } from '../../store/contexts';

type StoredPhotoState =
  { status: 'none' | 'loading' | 'unreadable' } | { status: 'loaded'; photo: DecodedPhoto };

/** Decodes the stored photo `photoName` for sampling. */
export function useStoredPhoto(photoName: string | undefined): StoredPhotoState {
  const { photoPipeline, photoStore } = useSession();
  const [decoded, setDecoded] = useState<{ photoName: string; photo?: DecodedPhoto }>();

  useEffect(() => {
    if (photoName) {
      // The pipeline runs its jobs in order, so the latest photoName is the last to resolve.
      photoPipeline.openPhoto(photoStore.getPhotoUri(photoName), decodePhoto).then(result =>
        setDecoded({
          photoName,
          photo: result.status === 'processed' ? result.value : undefined,
        }),
      );
    }
  }, [photoName, photoPipeline, photoStore]);

  if (!photoName) {
    return { status: 'none' };
  }
  if (decoded?.photoName !== photoName) {
    return { status: 'loading' };
  }
  return decoded.photo ? { status: 'loaded', photo: decoded.photo } : { status: 'unreadable' };
}
