import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CHART_ORDERS, type ChartScope } from '../../../domain/charts/chartContent';
import { PAPER_SIZES } from '../../../domain/entities/printedChart';
import { Box } from '../common/Box';
import { ChipRow } from '../common/ChipRow';
import { OptionChip } from '../common/OptionChip';
import { ScrollContent } from '../common/ScrollContent';
import { SegmentedControl } from '../common/SegmentedControl';
import { Text } from '../common/Text';
import { CHART_STYLES, type ChartOptions } from './useChartDocument';

interface ChartControlsProps {
  options: ChartOptions;
  onChangeOptions: (options: ChartOptions) => void;
  scopes: readonly ChartScope[];
  selectedScope: ChartScope;
  onSelectScope: (scopeId: string) => void;
}

export function ChartControls({
  options,
  onChangeOptions,
  scopes,
  selectedScope,
  onSelectScope,
}: ChartControlsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollContent gap="xs" paddingHorizontal="none" paddingBottom="none">
      <Box paddingHorizontal="l">
        <SegmentedControl
          label={t('charts.style')}
          values={CHART_STYLES}
          selectedValue={options.style}
          getLabel={style => t(`charts.styles.${style}`)}
          onSelect={style => onChangeOptions({ ...options, style })}
        />
      </Box>
      <ChipRow>
        <OptionChip
          label={selectedScope.name}
          title={t('charts.scope')}
          isSelected={selectedScope !== scopes[0]}
          options={scopes.map(({ id, name, inks }) => ({
            value: id,
            label: name,
            description: t('markers.colorCount', { count: inks.length }),
          }))}
          selectedValue={selectedScope.id}
          onSelect={onSelectScope}
        />
        <OptionChip
          label={t(`colors.sortOrders.${options.order}`)}
          title={t('colors.sort')}
          options={CHART_ORDERS.map(value => ({ value, label: t(`colors.sortOrders.${value}`) }))}
          selectedValue={options.order}
          onSelect={order => onChangeOptions({ ...options, order })}
        />
        <OptionChip
          label={t(`charts.paperSizes.${options.paperSize}`)}
          title={t('charts.paperSize')}
          options={PAPER_SIZES.map(value => ({ value, label: t(`charts.paperSizes.${value}`) }))}
          selectedValue={options.paperSize}
          onSelect={paperSize => onChangeOptions({ ...options, paperSize })}
        />
      </ChipRow>
      <Text variant="caption" paddingHorizontal="l">
        {t(`charts.styleHints.${options.style}`)}
      </Text>
    </ScrollContent>
  );
}
