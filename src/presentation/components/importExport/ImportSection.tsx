import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileInput from 'lucide-react-native/icons/file-input';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pickCollectionFile, type TextResult } from '../../../data/formats/collectionFiles';
import type { ImportFailure } from '../../../data/formats/importFailure';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useServices } from '../../store/contexts';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { FormatHelpSheet } from './FormatHelpSheet';
import { useFailureMessage } from './useFailureMessage';

export function ImportSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const services = useServices();
  const getFailureMessage = useFailureMessage();
  const [isReading, setIsReading] = useState(false);
  const [failure, setFailure] = useState<ImportFailure>();
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  async function readClipboard(): Promise<TextResult> {
    return { text: await services.clipboard.readText() };
  }

  async function previewImport(readText: () => Promise<TextResult | undefined>): Promise<void> {
    setFailure(undefined);
    setIsReading(true);
    const result = await readText().catch((): ImportFailure => ({ cause: 'unreadable' }));
    setIsReading(false);
    if (result && 'text' in result) {
      navigation.navigate('ImportPreview', result);
    } else {
      setFailure(result);
    }
  }

  return (
    <Section
      title={t('importExport.import.title')}
      action={{ label: t('importExport.help.title'), onPress: () => setIsHelpOpen(true) }}
    >
      <RowGroup>
        <ListRow
          icon={FileInput}
          title={t('importExport.import.chooseFile')}
          subtitle={t('importExport.import.chooseFileHint')}
          isDisabled={isReading}
          onPress={() => previewImport(() => pickCollectionFile(services))}
        />
        <ListRow
          icon={ClipboardPaste}
          title={t('importExport.import.paste')}
          subtitle={t('importExport.import.pasteHint')}
          isDisabled={isReading}
          onPress={() => previewImport(readClipboard)}
        />
      </RowGroup>
      {failure ? (
        <Notice tone="error" message={getFailureMessage(failure)} />
      ) : (
        <Text variant="caption">
          {t(isReading ? 'importExport.reading' : 'importExport.import.note')}
        </Text>
      )}
      {isHelpOpen && <FormatHelpSheet onClose={() => setIsHelpOpen(false)} />}
    </Section>
  );
}
