import { useEffect, useRef } from 'react';
import type { PhotoSource } from '../../domain/ports/imagePicker';
import { useSession } from '../store/contexts';
import { usePhotoPicker } from './usePhotoPicker';

export interface DraftPhotos {
  isBusy: boolean;
  /** Picks and stores a photo. Resolves to its photoName, or to undefined on cancel or failure. */
  addPhoto(source: PhotoSource): Promise<string | undefined>;
}

/** Adds photos for a form. When the form unmounts, those that no saved record refers to are deleted. */
export function useDraftPhotos(): DraftPhotos {
  const { photoStore, deleteUnusedPhotos } = useSession();
  const { isBusy, pickPhoto } = usePhotoPicker();
  const addedPhotos = useRef<Promise<string | undefined>[]>([]);

  useEffect(() => {
    const pendingNames = addedPhotos.current;
    return () => {
      Promise.all(pendingNames).then(photoNames =>
        deleteUnusedPhotos(photoNames.filter(photoName => photoName !== undefined)),
      );
    };
  }, [deleteUnusedPhotos]);

  function addPhoto(source: PhotoSource): Promise<string | undefined> {
    const pendingName = pickPhoto(source, photoStore.savePhoto);
    addedPhotos.current.push(pendingName);
    return pendingName;
  }

  return { isBusy, addPhoto };
}
