import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { canBuildPalettes } from '../../../domain/palettes/paletteRules';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ScrollContent } from '../../components/common/ScrollContent';
import { StackScreen } from '../../components/common/StackScreen';
import { PaletteEditor } from '../../components/palettes/PaletteEditor';
import { TooFewMarkersState } from '../../components/palettes/TooFewMarkersState';
import { useDraftGuard } from '../../components/palettes/useDraftGuard';
import { useEditedPalette } from '../../components/palettes/useEditedPalette';
import { useInitialDraft } from '../../components/palettes/useInitialDraft';
import { useCollection } from '../../hooks/useCollection';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';

export function PaletteEditorScreen({
  route,
  navigation,
}: ScreenProps<'PaletteEditor'>): ReactElement {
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
  if (start.kind === 'saved') {
    // The Undo of a save or a duplication can delete the palette after it has been opened.
    return (
      <StackScreen title={t('app.tabs.palettes')}>
        <ScrollContent>
          <EmptyState title={t('palettes.missing.title')} message={t('palettes.missing.message')}>
            <Button label={t('common.close')} onPress={navigation.goBack} />
          </EmptyState>
        </ScrollContent>
      </StackScreen>
    );
  }
  return (
    <StackScreen title={t('palettes.name.untitled')}>
      <ScrollContent>{!canBuildPalettes(usableMarkers) && <TooFewMarkersState />}</ScrollContent>
    </StackScreen>
  );
}
