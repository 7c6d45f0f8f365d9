import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { canBuildPalettes } from '../../../domain/palettes/paletteRules';
import { ScrollContent } from '../../components/common/ScrollContent';
import { StackScreen } from '../../components/common/StackScreen';
import { PaletteEditor } from '../../components/palettes/PaletteEditor';
import { TooFewMarkersState } from '../../components/palettes/TooFewMarkersState';
import { useDraftGuard } from '../../components/palettes/useDraftGuard';
import { useInitialDraft } from '../../components/palettes/useInitialDraft';
import { useEditedPalette } from '../../components/palettes/usePaletteEditor';
import { useCollection } from '../../hooks/useCollection';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';

export function PaletteEditorScreen({ route }: ScreenProps<'PaletteEditor'>): ReactElement {
  const { t } = useTranslation();
  const { start } = route.params;
  const { usableMarkers } = useCollection();
  const initialDraft = useInitialDraft(start);
  const paletteId = start.kind === 'saved' ? start.paletteId : initialDraft?.id;
  const palette = useEditedPalette(paletteId);
  const draft = useRecord('paletteDrafts', paletteId);

  // An unedited draft can be made again with one tap, except from a photo, which is gone.
  useDraftGuard(draft, draft !== initialDraft || start.kind === 'photo');

  if (palette) {
    return <PaletteEditor key={palette.id} palette={palette} />;
  }
  return (
    <StackScreen title={t('palettes.name.untitled')}>
      <ScrollContent>{!canBuildPalettes(usableMarkers) && <TooFewMarkersState />}</ScrollContent>
    </StackScreen>
  );
}
