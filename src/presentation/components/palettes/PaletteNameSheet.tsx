import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { collapseWhitespace } from '../../../domain/common/text';
import { MAX_TITLE_LENGTH } from '../../../domain/entities/limits';
import { useDiscardConfirmation } from '../../hooks/useDiscardGuard';
import { Button } from '../common/Button';
import { Footer } from '../common/Footer';
import { FormField } from '../common/FormField';
import { ScrollContent } from '../common/ScrollContent';
import { Sheet } from '../common/Sheet';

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
  const confirmDiscard = useDiscardConfirmation();
  const { control, handleSubmit, formState } = useForm({
    mode: 'onChange',
    defaultValues: { name: initialName },
  });
  const { isDirty } = formState;

  const submitName = handleSubmit(({ name }) => {
    onClose();
    onSubmit(collapseWhitespace(name));
  });

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet title={title} onClose={requestClose}>
      <ScrollContent paddingBottom="none">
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
      </ScrollContent>
      <Footer>
        <Button flex={1} variant="secondary" label={t('common.cancel')} onPress={requestClose} />
        <Button flex={2} label={t('common.save')} onPress={submitName} />
      </Footer>
    </Sheet>
  );
}
