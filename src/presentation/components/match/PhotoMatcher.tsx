import Check from 'lucide-react-native/icons/check';
import Pin from 'lucide-react-native/icons/pin';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DecodedPhoto } from '../../../data/photos/decodePhoto';
import type { ImagePoint } from '../../../domain/color/pixelImage';
import { toggleItem } from '../../../domain/common/toggleItem';
import { MAX_PALETTE_COLOR_COUNT } from '../../../domain/entities/limits';
import { useCollection } from '../../hooks/useCollection';
import { useSnackbar } from '../../hooks/useSnackbar';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { PrivacyNote } from '../common/PrivacyNote';
import { ScrollContent } from '../common/ScrollContent';
import { PhotoPlanSheet } from '../photoPlan/PhotoPlanSheet';
import { ColorSampler } from '../photos/ColorSampler';
import { OverlayButton } from '../photos/OverlayButton';
import { PhotoLayout } from '../photos/PhotoLayout';
import { useColorSampling } from '../photos/useColorSampling';
import { KeptPicks } from './KeptPicks';
import { MatchResults } from './MatchResults';

interface PhotoMatcherProps {
  photo: DecodedPhoto;
}

export function PhotoMatcher({ photo }: PhotoMatcherProps): ReactElement {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const sampling = useColorSampling(photo.pixels);
  const [keptPoints, setKeptPoints] = useState<ImagePoint[]>([]);
  const [isPlanOpen, setIsPlanOpen] = useState(false);
  const hasUsableMarkers = useCollection().usableMarkers.length > 0;
  const { sample, lighting } = sampling;
  const isSampleKept = sample !== undefined && keptPoints.includes(sample.point);

  function toggleKeptPoint(point: ImagePoint): void {
    const nextPoints = toggleItem(keptPoints, point);
    if (nextPoints.length > MAX_PALETTE_COLOR_COUNT) {
      showMessage(t('match.keptLimit', { limit: MAX_PALETTE_COLOR_COUNT }));
    } else {
      setKeptPoints(nextPoints);
    }
  }

  const sampler = (
    <ColorSampler photo={photo} sampling={sampling}>
      {sample && (
        <OverlayButton
          icon={isSampleKept ? Check : Pin}
          label={
            isSampleKept ? t('match.keptCount', { total: keptPoints.length }) : t('match.keep')
          }
          isHighlighted={isSampleKept}
          onPress={() => toggleKeptPoint(sample.point)}
        />
      )}
    </ColorSampler>
  );

  return (
    <PhotoLayout photo={sampler} imageSize={photo.pixels}>
      <ScrollContent>
        {sample ? (
          <MatchResults sampleHex={sample.hex} />
        ) : (
          <Notice title={t('match.hint.title')} message={t('match.hint.message')} />
        )}
        {keptPoints.length > 0 && (
          <KeptPicks samples={keptPoints.map(sampling.readSample)} onRemove={toggleKeptPoint} />
        )}
        {hasUsableMarkers && (
          <Button
            variant="secondary"
            icon={WandSparkles}
            label={t('photoPlan.open')}
            onPress={() => setIsPlanOpen(true)}
          />
        )}
        <PrivacyNote message={t('photos.notSaved')} />
      </ScrollContent>
      {isPlanOpen && (
        <PhotoPlanSheet
          photo={photo}
          paperRgb={lighting.status === 'corrected' ? lighting.paperRgb : undefined}
          onClose={() => setIsPlanOpen(false)}
        />
      )}
    </PhotoLayout>
  );
}
