import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { collapseWhitespace } from '../../../domain/common/text';
import { MAX_TITLE_LENGTH } from '../../../domain/entities/limits';
import { FormField } from '../common/FormField';
import { FormSheet } from '../common/FormSheet';

interface PaletteNameSheetProps {
  title: string;
  initialName: string;
  onSubmit: (name: string) => void;
  onClose: () => void;
}

export function PaletteNameSheet({
  title,
  initialName,
  onSubmit,
  onClose,
}: PaletteNameSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    mode: 'onChange',
    defaultValues: { name: initialName },
  });

  const submitName = handleSubmit(({ name }) => {
    onClose();
    onSubmit(collapseWhitespace(name));
  });

  return (
    <FormSheet
      title={title}
      hasUnsavedChanges={formState.isDirty}
      onSubmit={submitName}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="name"
        rules={{ validate: name => name.trim() !== '' || t('palettes.name.required') }}
        label={t('palettes.name.label')}
        hint={t('palettes.name.hint')}
        lengthLimit={MAX_TITLE_LENGTH}
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={() => submitName()}
      />
    </FormSheet>
  );
}
