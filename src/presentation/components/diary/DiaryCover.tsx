import Images from 'lucide-react-native/icons/images';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { resolveMarkers } from '../../../domain/catalog/resolveMarker';
import type { DiaryEntry } from '../../../domain/entities/diaryEntry';
import { useCatalog } from '../../hooks/useCollection';
import { Box } from '../common/Box';
import { Icon } from '../common/Icon';
import { ColorStrip } from '../markers/ColorStrip';
import { StoredPhoto } from '../photos/StoredPhoto';
import { PhotoBadge } from './PhotoBadge';

interface DiaryCoverProps {
  entry: DiaryEntry;
}

const MAX_STRIPE_COUNT = 12;

/** The first photo of an entry above its marker colours. Without a photo, the colours fill the square. */
export function DiaryCover({ entry }: DiaryCoverProps): ReactElement {
  const { title, photoNames, markerIds } = entry;
  const markers = resolveMarkers(useCatalog(), markerIds.slice(0, MAX_STRIPE_COUNT));
  const hasPhoto = photoNames.length > 0;
  const hasMarkers = markers.length > 0;
  return (
    <Box aria-hidden aspectRatio={1} backgroundColor="surfaceRaised">
      {hasPhoto && (
        <StoredPhoto
          isThumbnail
          photoName={photoNames[0]}
          label={title}
          flex={1}
          borderRadius="none"
        />
      )}
      {hasMarkers && (
        <ColorStrip colors={markers} height={10} flexGrow={hasPhoto ? 0 : 1} borderRadius="none" />
      )}
      {!hasPhoto && !hasMarkers && (
        <Box flex={1} alignItems="center" justifyContent="center">
          <Icon icon={NotebookPen} size={32} color="textMuted" />
        </Box>
      )}
      {photoNames.length > 1 && <PhotoBadge icon={Images} text={String(photoNames.length)} />}
    </Box>
  );
}
