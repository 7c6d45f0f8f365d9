import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollContent } from '../../components/common/ScrollContent';
import { StackScreen } from '../../components/common/StackScreen';
import { ExportSection } from '../../components/importExport/ExportSection';
import { ImportSection } from '../../components/importExport/ImportSection';

export function ImportExportScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('importExport.title')}>
      <ScrollContent gap="xl">
        <ImportSection />
        <ExportSection />
      </ScrollContent>
    </StackScreen>
  );
}
