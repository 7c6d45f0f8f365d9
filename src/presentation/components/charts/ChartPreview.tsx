import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { COMPACT_FONT_SCALE } from '../../theme/theme';
import { Box } from '../common/Box';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { formatPageNumber } from './chartText';
import { PaperSheet } from './PaperSheet';
import type { ChartDocument } from './useChartDocument';

interface ChartPreviewProps {
  chartDocument: ChartDocument;
}

/** One page of a chart, with buttons that turn the pages. */
export function ChartPreview({ chartDocument }: ChartPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { pageCount, paperSize, createPageSvg } = chartDocument;
  const [requestedIndex, setRequestedIndex] = useState(0);
  const pageIndex = Math.min(requestedIndex, pageCount - 1);

  return (
    <Box flex={1} paddingHorizontal="l">
      <PaperSheet
        pageSvg={createPageSvg(pageIndex)}
        paperSize={paperSize}
        label={t('charts.preview')}
      />
      <Box flexDirection="row" alignItems="center" justifyContent="center" gap="s">
        <IconButton
          icon={ChevronLeft}
          label={t('charts.previousPage')}
          isDisabled={pageIndex === 0}
          onPress={() => setRequestedIndex(pageIndex - 1)}
        />
        <Text variant="label" aria-live="polite" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {formatPageNumber(t, pageIndex, pageCount)}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('charts.nextPage')}
          isDisabled={pageIndex === pageCount - 1}
          onPress={() => setRequestedIndex(pageIndex + 1)}
        />
      </Box>
    </Box>
  );
}
