import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useServices } from '../../store/contexts';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { TranslatorIllustration } from './TranslatorIllustration';

interface TranslatorIntroProps {
  onLoadText: (text: string) => void;
}

export function TranslatorIntro({ onLoadText }: TranslatorIntroProps): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const { showMessage } = useSnackbar();

  function submitText(text: string): void {
    Keyboard.dismiss();
    onLoadText(text);
  }

  async function pasteText(): Promise<void> {
    const text = await clipboard.readText().catch(() => '');
    if (text.trim()) {
      submitText(text);
    } else {
      showMessage(t('translator.input.nothingToPaste'));
    }
  }

  return (
    <EmptyState
      title={t('translator.intro.title')}
      message={t('translator.intro.message')}
      illustration={<TranslatorIllustration />}
    >
      <Button icon={ClipboardPaste} label={t('common.paste')} onPress={pasteText} />
      <Button
        variant="text"
        label={t('translator.intro.tryExample')}
        onPress={() => submitText(t('translator.intro.example'))}
      />
    </EmptyState>
  );
}
