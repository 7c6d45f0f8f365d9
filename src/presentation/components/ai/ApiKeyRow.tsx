import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AiProvider } from '../../../domain/entities/settings';
import { useServices } from '../../store/contexts';
import { ListRow } from '../common/ListRow';
import { ApiKeySheet } from './ApiKeySheet';
import { RemoveApiKeyButton } from './RemoveApiKeyButton';

interface ApiKeyRowProps {
  provider: AiProvider;
}

export function ApiKeyRow({ provider }: ApiKeyRowProps): ReactElement {
  const { t } = useTranslation();
  const { keychain } = useServices();
  const [keyStatus, setKeyStatus] = useState<'saved' | 'missing'>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  useEffect(() => {
    keychain.readApiKey(provider).then(apiKey => setKeyStatus(apiKey ? 'saved' : 'missing'));
  }, [keychain, provider]);

  function finishEdit(newStatus: 'saved' | 'missing'): void {
    setKeyStatus(newStatus);
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        icon={KeyRound}
        title={t('ai.key.label')}
        value={keyStatus && t(`ai.key.statuses.${keyStatus}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ApiKeySheet
          provider={provider}
          hasSavedKey={keyStatus === 'saved'}
          onSaved={() => finishEdit('saved')}
          onClose={() => setIsSheetOpen(false)}
        >
          {keyStatus === 'saved' && (
            <RemoveApiKeyButton provider={provider} onRemoved={() => finishEdit('missing')} />
          )}
        </ApiKeySheet>
      )}
    </>
  );
}
