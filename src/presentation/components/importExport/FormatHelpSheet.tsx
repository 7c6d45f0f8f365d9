import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EXPORT_FORMATS, type ExportFormat } from '../../../data/formats/collectionExport';
import { Button } from '../common/Button';
import { Footer } from '../common/Footer';
import { ScrollContent } from '../common/ScrollContent';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { TextSample } from './TextSample';

interface FormatHelpSheetProps {
  onClose: () => void;
}

const EXAMPLE_LINES: Record<ExportFormat, string[]> = {
  csv: ['brand,series,code,ink_level', 'Copic,Sketch,B24,full', 'Ohuhu,Honolulu,R210,low'],
  text: ['Copic Sketch: B24, B26, E11', 'Ohuhu Honolulu: R210, Y27'],
};

export function FormatHelpSheet({ onClose }: FormatHelpSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('importExport.help.title')} onClose={onClose}>
      <ScrollContent gap="xl">
        {EXPORT_FORMATS.map(format => (
          <Section key={format} title={t(`importExport.formats.${format}`)}>
            <Text variant="bodyMuted">{t(`importExport.help.${format}`)}</Text>
            <TextSample lines={EXAMPLE_LINES[format]} />
          </Section>
        ))}
      </ScrollContent>
      <Footer>
        <Button flex={1} label={t('common.done')} onPress={onClose} />
      </Footer>
    </Sheet>
  );
}
