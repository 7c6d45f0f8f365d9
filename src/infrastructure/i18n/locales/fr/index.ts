import { app } from './app';
import { colors } from './colors';
import { common } from './common';
import { markerDetail } from './markerDetail';
import { markers } from './markers';
import { match } from './match';
import { photos } from './photos';
import { settings } from './settings';
import { setup } from './setup';

export const fr = {
  app,
  colors,
  common,
  markerDetail,
  markers,
  match,
  photos,
  settings,
  setup,
};
