import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AiPayload } from '../../../domain/ai/aiPayload';
import { useSettings } from '../../hooks/useSettings';
import { Button } from '../common/Button';
import { Footer } from '../common/Footer';
import { LoadingState } from '../common/LoadingState';
import { PrivacyNote } from '../common/PrivacyNote';
import { ScrollContent } from '../common/ScrollContent';
import { Section } from '../common/Section';
import { PayloadTable } from './PayloadTable';
import { PROVIDER_DETAILS } from './providers';

interface PendingSuggestionProps {
  payload: AiPayload;
  onCancel: () => void;
}

/** The content of the suggestion sheet while the model works. */
export function PendingSuggestion({ payload, onCancel }: PendingSuggestionProps): ReactElement {
  const { t } = useTranslation();
  const { aiMode, aiProvider } = useSettings();
  const provider = PROVIDER_DETAILS[aiProvider].name;
  return (
    <>
      {aiMode === 'device' ? (
        <LoadingState message={t('ai.suggestion.pendingOnDevice')} />
      ) : (
        <ScrollContent paddingBottom="xs" gap="m">
          <LoadingState message={t('ai.suggestion.pendingHosted', { provider })} />
          <Section title={t('ai.disclosure.title')}>
            <PayloadTable payload={payload} />
          </Section>
          <PrivacyNote message={t('ai.disclosure.neverSent')} />
        </ScrollContent>
      )}
      <Footer>
        <Button flex={1} variant="secondary" label={t('common.cancel')} onPress={onCancel} />
      </Footer>
    </>
  );
}
