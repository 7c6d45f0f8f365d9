import { createPrintedChart, photographSmallChart } from '../../../test/support/chartPhotos';
import { HONOLULU_120 } from '../../../test/support/markers';
import { snapToCornerMark } from './cornerMarks';
import { alignPage, estimateGrid } from './pageAlignment';
import { calculatePageGeometry } from './pageGeometry';
import { calculateDistance } from './polygon';

const CHART = createPrintedChart(HONOLULU_120.markerIds);
const { markFrame } = calculatePageGeometry('a4');
const upright = photographSmallChart(CHART);

test.each([0, 90, 180, 270])('finds the top left mark of a page turned by %d°', rotationDegrees => {
  const { image, marks } = photographSmallChart(CHART, { rotationDegrees });

  const { page } = alignPage(image, marks, [CHART]);

  expect(calculateDistance(page.projectToImage(markFrame), marks[0])).toBeCloseTo(0);
});

test('finds the top left mark when the handles are crossed', () => {
  const [topLeft, topRight, bottomRight, bottomLeft] = upright.marks;

  const { page } = alignPage(upright.image, [topRight, topLeft, bottomRight, bottomLeft], [CHART]);

  expect(calculateDistance(page.projectToImage(markFrame), topLeft)).toBeCloseTo(0);
});

test('identifies the chart and the page among several', () => {
  const letterChart = createPrintedChart(HONOLULU_120.markerIds, {
    paperSize: 'letter',
    chartNumber: 2,
  });
  const { image, marks } = photographSmallChart(letterChart, { pageIndex: 1 });

  const { page } = alignPage(image, marks, [CHART, letterChart]);

  expect(page).toMatchObject({ chart: letterChart, pageIndex: 1 });
});

test('refuses a page whose chart number is stored with other markers', () => {
  const otherChart = createPrintedChart(HONOLULU_120.markerIds.slice(40));

  expect(alignPage(upright.image, upright.marks, [otherChart]).status).toBe('unknownPage');
});

test.each([0, 1, 2, 3])('refuses handle %d beside its mark', movedIndex => {
  const handles = upright.marks.map((mark, index) =>
    index === movedIndex ? { x: mark.x, y: mark.y + 0.02 } : mark,
  );

  expect(alignPage(upright.image, handles, [CHART]).status).toBe('offMarks');
});

test('refuses a handle on a stray black spot near a mark', () => {
  const { image } = photographSmallChart(CHART, {
    getShade: (x, y) => (Math.hypot(x - markFrame.x - 25, y - markFrame.y) < 3 ? 0.05 : 1),
  });
  const [topLeft, ...otherMarks] = upright.marks;
  const straySpot = snapToCornerMark(image, { x: topLeft.x + 0.075, y: topLeft.y });

  expect(alignPage(image, [straySpot, ...otherMarks], [CHART]).status).toBe('unknownPage');
});

test('refuses two handles on one mark', () => {
  const [topLeft, topRight, bottomRight] = upright.marks;
  const handles = [topLeft, topRight, bottomRight, { x: topLeft.x, y: topLeft.y + 0.001 }];

  expect(alignPage(upright.image, handles, [CHART]).status).toBe('offMarks');
});

test('estimates no grid when one handle lies between the other three', () => {
  const handles = [...upright.marks.slice(0, 3), { x: 0.6, y: 0.35 }];

  expect(estimateGrid(upright.image, handles)).toBeUndefined();
});
