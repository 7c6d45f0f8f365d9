import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ScrollContent } from '../common/ScrollContent';
import { ChartIllustration } from './ChartIllustration';

export function NoChartsState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ScrollContent>
      <EmptyState
        title={t('charts.reader.noCharts.title')}
        message={t('charts.reader.noCharts.message')}
        illustration={<ChartIllustration />}
      >
        <Button
          icon={Printer}
          label={t('charts.reader.printBlank')}
          onPress={() => navigation.navigate('BlankChart')}
        />
      </EmptyState>
    </ScrollContent>
  );
}
