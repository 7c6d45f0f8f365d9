import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PrintedChart } from '../../../domain/entities/printedChart';
import type { PhotoSource } from '../../../domain/ports/imagePicker';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Box } from '../common/Box';
import { EmptyState } from '../common/EmptyState';
import { PrivacyNote } from '../common/PrivacyNote';
import { Section } from '../common/Section';
import { VirtualList } from '../common/VirtualList';
import { PhotoSourceButtons } from '../photos/PhotoSourceButtons';
import { ChartIllustration } from './ChartIllustration';
import { PrintedChartCard } from './PrintedChartCard';

interface ChartReaderIntroProps {
  charts: readonly PrintedChart[];
  onPickPhoto: (source: PhotoSource) => void;
}

export function ChartReaderIntro({ charts, onPickPhoto }: ChartReaderIntroProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const header = (
    <>
      <EmptyState
        title={t('charts.reader.intro.title')}
        message={t('charts.reader.intro.message')}
        illustration={<ChartIllustration />}
      >
        <PhotoSourceButtons onSelect={onPickPhoto} />
      </EmptyState>
      <Box gap="xl">
        <PrivacyNote message={t('photos.notSaved')} />
        <Section
          title={t('charts.reader.printedCharts')}
          action={{
            label: t('charts.reader.printBlank'),
            onPress: () => navigation.navigate('BlankChart'),
          }}
        />
      </Box>
    </>
  );
  return (
    <VirtualList
      data={charts}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={header}
      renderItem={({ item }) => <PrintedChartCard chart={item} />}
    />
  );
}
