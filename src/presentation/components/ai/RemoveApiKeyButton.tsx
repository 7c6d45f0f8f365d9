import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AiProvider } from '../../../domain/entities/settings';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useServices } from '../../store/contexts';
import { Button } from '../common/Button';
import { PROVIDER_DETAILS } from './providers';

interface RemoveApiKeyButtonProps {
  provider: AiProvider;
  onRemoved: () => void;
}

export function RemoveApiKeyButton({ provider, onRemoved }: RemoveApiKeyButtonProps): ReactElement {
  const { t } = useTranslation();
  const { keychain } = useServices();
  const requestConfirmation = useConfirmation();
  const { showMessage } = useSnackbar();

  async function removeApiKey(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: Trash,
      title: t('ai.key.removal.title'),
      message: t('ai.key.removal.message', { provider: PROVIDER_DETAILS[provider].name }),
      confirmLabel: t('ai.key.removal.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await keychain
        .deleteApiKey(provider)
        .then(onRemoved, () => showMessage(t('ai.key.removal.failed')));
    }
  }

  return (
    <Button
      flex={1}
      variant="destructive"
      isCompact
      icon={Trash}
      label={t('ai.key.remove')}
      onPress={removeApiKey}
    />
  );
}
