export type ChartRoutes = {
  SwatchChart: undefined;
  ChartReader: undefined;
};
