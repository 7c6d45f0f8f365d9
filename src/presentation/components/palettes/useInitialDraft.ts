import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import type { PaletteDraft } from '../../../domain/entities/paletteDraft';
import { createPalette } from '../../../domain/palettes/createPalette';
import { canBuildPalettes } from '../../../domain/palettes/paletteRules';
import { useRecordStore } from '../../hooks/useRecords';
import type { PaletteStart } from '../../navigation/featureRoutes/paletteRoutes';
import { useServices } from '../../store/contexts';
import { usePaletteContext } from './usePaletteContext';

/** Creates and stores the draft for a new palette, once there are enough markers. Returns that first version. */
export function useInitialDraft(start: PaletteStart): PaletteDraft | undefined {
  const { clock, idGenerator } = useServices();
  const draftStore = useRecordStore('paletteDrafts');
  const context = usePaletteContext();
  // While the user is adding markers on another screen, the collection is still incomplete.
  const isFocused = useIsFocused();
  const [identity] = useState(() => ({
    id: idGenerator.generateId(),
    createdAt: clock.getCurrentDate().toISOString(),
  }));
  const [initialDraft, setInitialDraft] = useState<PaletteDraft>();

  useLayoutEffect(() => {
    if (
      !initialDraft &&
      start.kind !== 'saved' &&
      canBuildPalettes(context.usableMarkers) &&
      isFocused
    ) {
      const draft = createPalette(start, identity, context);
      draftStore.saveRecord(draft);
      setInitialDraft(draft);
    }
  }, [initialDraft, start, identity, context, draftStore, isFocused]);

  return initialDraft;
}
