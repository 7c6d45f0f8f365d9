import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EXPORT_FORMATS, type ExportFormat } from '../../../data/formats/collectionExport';
import { selectSpectrumMarkers } from '../../../domain/catalog/previewColors';
import { useCollection } from '../../hooks/useCollection';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { SegmentedControl } from '../common/SegmentedControl';
import { Text } from '../common/Text';
import { ColorStrip } from '../markers/ColorStrip';
import { ExportActions } from './ExportActions';

const STRIP_COLOR_COUNT = 28;

export function ExportSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { inks, ownedCount } = useCollection();
  const [format, setFormat] = useState<ExportFormat>('csv');
  const stripColors = useMemo(() => selectSpectrumMarkers(inks, STRIP_COLOR_COUNT), [inks]);

  if (ownedCount === 0) {
    return (
      <Section title={t('importExport.export.title')}>
        <Notice
          message={t('importExport.export.empty')}
          action={{ label: t('markers.addMarkers'), onPress: () => navigation.navigate('Brands') }}
        />
      </Section>
    );
  }
  return (
    <Section
      title={t('importExport.export.title')}
      detail={t('markers.markerCount', { count: ownedCount })}
    >
      <Card padding="m" gap="m">
        <ColorStrip colors={stripColors} height={56} />
        <SegmentedControl
          label={t('importExport.export.format')}
          values={EXPORT_FORMATS}
          selectedValue={format}
          getLabel={value => t(`importExport.formats.${value}`)}
          onSelect={setFormat}
        />
        <Text variant="caption">{t(`importExport.export.hints.${format}`)}</Text>
      </Card>
      <ExportActions format={format} />
    </Section>
  );
}
