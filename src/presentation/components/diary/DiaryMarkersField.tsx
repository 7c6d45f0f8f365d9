import PaletteIcon from 'lucide-react-native/icons/palette';
import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { appendPaletteMarkers, type DiaryFormValues } from '../../../domain/diary/diaryForm';
import { Button } from '../common/Button';
import { MarkerListField } from '../markers/MarkerListField';
import { SavedPaletteSheet } from './SavedPaletteSheet';

interface DiaryMarkersFieldProps {
  control: Control<DiaryFormValues>;
}

export function DiaryMarkersField({ control }: DiaryMarkersFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'markerIds' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <MarkerListField
        label={t('diary.markersUsed')}
        markerIds={field.value}
        onChange={field.onChange}
      >
        <Button
          flex={1}
          variant="secondary"
          isCompact
          icon={PaletteIcon}
          label={t('diary.palettes.open')}
          onPress={() => setIsSheetOpen(true)}
        />
      </MarkerListField>
      {isSheetOpen && (
        <SavedPaletteSheet
          onSelect={palette => field.onChange(appendPaletteMarkers(field.value, palette))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
