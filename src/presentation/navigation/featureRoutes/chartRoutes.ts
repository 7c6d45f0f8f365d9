export type ChartRoutes = {
  SwatchChart: undefined;
  /** The swatch chart with the blank style selected. */
  BlankChart: undefined;
  ChartReader: undefined;
  MeasureColor: { markerId: string };
};
