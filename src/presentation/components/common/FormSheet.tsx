import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardConfirmation } from '../../hooks/useDiscardGuard';
import { Button } from './Button';
import { Footer } from './Footer';
import { ScrollContent } from './ScrollContent';
import { Sheet } from './Sheet';

interface FormSheetProps {
  title: string;
  /** Defaults to "Save". */
  submitLabel?: string;
  hasUnsavedChanges: boolean;
  onSubmit: () => void;
  onClose: () => void;
  /** The fields. */
  children: ReactNode;
}

/** A sheet with Cancel and Save. It asks before closing while `hasUnsavedChanges`. */
export function FormSheet({
  title,
  submitLabel,
  hasUnsavedChanges,
  onSubmit,
  onClose,
  children,
}: FormSheetProps): ReactElement {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();

  async function requestClose(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet title={title} onClose={requestClose}>
      <ScrollContent paddingBottom="xs" gap="m">
        {children}
      </ScrollContent>
      <Footer>
        <Button flex={1} variant="secondary" label={t('common.cancel')} onPress={requestClose} />
        <Button flex={2} label={submitLabel ?? t('common.save')} onPress={onSubmit} />
      </Footer>
    </Sheet>
  );
}
