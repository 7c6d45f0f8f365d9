import { memo, type ReactElement, useMemo } from 'react';
import { parse, SvgAst, type XmlAST } from 'react-native-svg';
import { unescapeXml } from '../../../data/charts/xmlText';
import { calculatePageGeometry, PAPERS } from '../../../domain/charts/pageGeometry';
import type { PaperSize } from '../../../domain/entities/printedChart';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { Box } from '../common/Box';
import { calculateImageFrame, INITIAL_ZOOM } from '../photos/viewport';

interface PaperSheetProps {
  pageSvg: string;
  paperSize: PaperSize;
  /** The name that screen readers announce. */
  label: string;
}

/** The parser of react-native-svg leaves character references in text as they are. */
function unescapeTextNodes(element: XmlAST): XmlAST {
  const children = (element.children as (XmlAST | string)[]).map(child =>
    typeof child === 'string' ? unescapeXml(child) : unescapeTextNodes(child),
  );
  return { ...element, children };
}

/** A chart page on its sheet of paper, as large as fits the parent. */
export const PaperSheet = memo(({ pageSvg, paperSize, label }: PaperSheetProps): ReactElement => {
  const [viewSize, handleLayout] = useLayoutSize();
  const ast = useMemo(() => parse(pageSvg, unescapeTextNodes), [pageSvg]);
  const paper = PAPERS[paperSize];
  const frame = calculateImageFrame(viewSize ?? paper, paper, INITIAL_ZOOM);
  const pointsPerMillimeter = frame.width / paper.width;
  const drawingHeight = calculatePageGeometry(paperSize).height * pointsPerMillimeter;

  return (
    <Box accessible role="img" aria-label={label} flex={1} onLayout={handleLayout}>
      {viewSize && (
        <Box
          position="absolute"
          {...frame}
          borderRadius="small"
          borderWidth={1}
          borderColor="divider"
          backgroundColor="paper"
        >
          <Box top={paper.topMargin * pointsPerMillimeter}>
            <SvgAst ast={ast} override={{ width: '100%', height: drawingHeight }} />
          </Box>
        </Box>
      )}
    </Box>
  );
});
PaperSheet.displayName = 'PaperSheet';
