import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { findApiKeyError, MAX_API_KEY_LENGTH } from '../../../domain/ai/apiKey';
import type { AiProvider } from '../../../domain/entities/settings';
import { useServices } from '../../store/contexts';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { FormField } from '../common/FormField';
import { FormSheet } from '../common/FormSheet';
import { PrivacyNote } from '../common/PrivacyNote';
import { PROVIDER_DETAILS } from './providers';

interface ApiKeySheetProps {
  provider: AiProvider;
  hasSavedKey: boolean;
  onSaved: () => void;
  onClose: () => void;
  /** Further buttons, beside Paste. */
  children?: ReactNode;
}

const SAVED_KEY_PLACEHOLDER = '•'.repeat(16);

/** Writes a new key to the keychain. It never shows the saved one. */
export function ApiKeySheet({
  provider,
  hasSavedKey,
  onSaved,
  onClose,
  children,
}: ApiKeySheetProps): ReactElement {
  const { t } = useTranslation();
  const { clipboard, keychain } = useServices();
  const form = useForm({ defaultValues: { apiKey: '' } });
  const { name, keyPageAddress } = PROVIDER_DETAILS[provider];

  function validateApiKey(text: string): string | undefined {
    const error = findApiKeyError(text);
    return error && t(`ai.key.errors.${error}`, { limit: MAX_API_KEY_LENGTH });
  }

  async function pasteApiKey(): Promise<void> {
    const text = (await clipboard.readText().catch(() => '')).trim();
    if (text) {
      form.setValue('apiKey', text, { shouldDirty: true, shouldValidate: true });
    } else {
      form.setError('apiKey', { message: t('ai.key.errors.emptyClipboard') });
    }
  }

  const saveApiKey = form.handleSubmit(({ apiKey }) =>
    keychain
      .writeApiKey(provider, apiKey.trim())
      .then(onSaved, () => form.setError('apiKey', { message: t('ai.key.errors.writeFailed') })),
  );

  return (
    <FormSheet
      title={t('ai.key.title', { provider: name })}
      submitLabel={t('ai.key.save')}
      hasUnsavedChanges={form.formState.isDirty}
      onSubmit={saveApiKey}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="apiKey"
        rules={{ validate: validateApiKey }}
        label={t('ai.key.label')}
        hint={hasSavedKey ? t('ai.key.replaceHint') : t('ai.key.hint', { keyPageAddress })}
        placeholder={hasSavedKey ? SAVED_KEY_PLACEHOLDER : undefined}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        importantForAutofill="no"
        returnKeyType="done"
        onSubmitEditing={() => saveApiKey()}
      />
      <ButtonRow>
        <Button
          flex={1}
          variant="secondary"
          isCompact
          icon={ClipboardPaste}
          label={t('common.paste')}
          onPress={pasteApiKey}
        />
        {children}
      </ButtonRow>
      <PrivacyNote message={t('ai.key.privacy')} />
    </FormSheet>
  );
}
