import Check from 'lucide-react-native/icons/check';
import Pin from 'lucide-react-native/icons/pin';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DecodedPhoto } from '../../../data/photos/decodePhoto';
import { useCollection } from '../../hooks/useCollection';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { PrivacyNote } from '../common/PrivacyNote';
import { ScrollContent } from '../common/ScrollContent';
import { PhotoPlanSheet } from '../photoPlan/PhotoPlanSheet';
import { ColorSampler } from '../photos/ColorSampler';
import { OverlayButton } from '../photos/OverlayButton';
import { PhotoLayout } from '../photos/PhotoLayout';
import { useColorSampling } from '../photos/useColorSampling';
import { KeptPicksBar } from './KeptPicksBar';
import { MatchResults } from './MatchResults';
import { useKeptPicks } from './useKeptPicks';

interface PhotoMatcherProps {
  photo: DecodedPhoto;
}

export function PhotoMatcher({ photo }: PhotoMatcherProps): ReactElement {
  const { t } = useTranslation();
  const sampling = useColorSampling(photo.pixels);
  const keptPicks = useKeptPicks(sampling.readSample);
  const [isPlanOpen, setIsPlanOpen] = useState(false);
  const hasUsableMarkers = useCollection().usableMarkers.length > 0;
  const { sample, lighting } = sampling;
  const { picks, addPick, removePick } = keptPicks;
  const currentPick = picks.find(({ hex }) => hex === sample?.hex);

  const sampler = (
    <ColorSampler photo={photo} sampling={sampling}>
      {sample && (
        <OverlayButton
          icon={currentPick ? Check : Pin}
          label={t(currentPick ? 'match.isKept' : 'match.keep')}
          isHighlighted={currentPick !== undefined}
          onPress={() => (currentPick ? removePick(currentPick.point) : addPick(sample.point))}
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
      {picks.length > 0 && <KeptPicksBar keptPicks={keptPicks} />}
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
