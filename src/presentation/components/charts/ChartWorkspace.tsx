import Printer from 'lucide-react-native/icons/printer';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ChartScope, getDefaultPaperSize } from '../../../domain/charts/chartContent';
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useServices } from '../../store/contexts';
import { Box } from '../common/Box';
import { Button } from '../common/Button';
import { Footer } from '../common/Footer';
import { ChartControls } from './ChartControls';
import { ChartPreview } from './ChartPreview';
import { type ChartOptions, type ChartStyle, useChartDocument } from './useChartDocument';
import { useChartPrinter } from './useChartPrinter';

interface ChartWorkspaceProps {
  /** At least one. */
  scopes: readonly ChartScope[];
  initialStyle: ChartStyle;
}

/** The preview of a chart with its options and the print button. */
export function ChartWorkspace({ scopes, initialStyle }: ChartWorkspaceProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { deviceLocale } = useServices();
  const isSideBySide = useIsPhoneLandscape();
  const [scopeId, setScopeId] = useState<string>();
  const [options, setOptions] = useState<ChartOptions>(() => ({
    style: initialStyle,
    order: 'hue',
    paperSize: getDefaultPaperSize(deviceLocale.getLanguageTags()[0]),
  }));
  const scope = scopes.find(({ id }) => id === scopeId) ?? scopes[0];
  const chartDocument = useChartDocument(scope, options);
  const { isPrinting, printChart } = useChartPrinter();

  return (
    <Box flex={1} flexDirection={isSideBySide ? 'row' : 'column'}>
      <ChartPreview key={scope.id} chartDocument={chartDocument} />
      <Box {...(isSideBySide ? { flex: 1.4 } : { maxHeight: '60%' })}>
        <ChartControls
          options={options}
          onChangeOptions={setOptions}
          scopes={scopes}
          selectedScope={scope}
          onSelectScope={setScopeId}
        />
        <Footer>
          {options.style === 'blank' && (
            <Button
              flex={1}
              variant="secondary"
              icon={ScanLine}
              label={t('charts.openReader')}
              onPress={() => navigation.navigate('ChartReader', undefined, { pop: true })}
            />
          )}
          <Button
            flex={2}
            icon={Printer}
            label={t('charts.print')}
            isBusy={isPrinting}
            onPress={() => printChart(chartDocument)}
          />
        </Footer>
      </Box>
    </Box>
  );
}
