import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportFailure } from '../../../data/formats/importFailure';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ScrollContent } from '../common/ScrollContent';
import { FormatHelpSheet } from './FormatHelpSheet';
import { useFailureMessage } from './useFailureMessage';

interface ImportFailureStateProps {
  failure: ImportFailure;
  onRetry: () => void;
}

export function ImportFailureState({ failure, onRetry }: ImportFailureStateProps): ReactElement {
  const { t } = useTranslation();
  const getFailureMessage = useFailureMessage();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  return (
    <ScrollContent>
      <EmptyState
        title={t('importExport.preview.failureTitle')}
        message={getFailureMessage(failure)}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
        <Button
          variant="text"
          label={t('importExport.help.title')}
          onPress={() => setIsHelpOpen(true)}
        />
      </EmptyState>
      {isHelpOpen && <FormatHelpSheet onClose={() => setIsHelpOpen(false)} />}
    </ScrollContent>
  );
}
