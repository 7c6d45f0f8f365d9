import { ai } from './ai';
import { app } from './app';
import { backup } from './backup';
import { blends } from './blends';
import { buyCheck } from './buyCheck';
import { charts } from './charts';
import { colorMap } from './colorMap';
import { colors } from './colors';
import { common } from './common';
import { customMarkers } from './customMarkers';
import { diary } from './diary';
import { ideaContent } from './ideaContent';
import { ideas } from './ideas';
import { importExport } from './importExport';
import { markerDetail } from './markerDetail';
import { markers } from './markers';
import { match } from './match';
import { measuredColor } from './measuredColor';
import { palettes } from './palettes';
import { photoPlan } from './photoPlan';
import { photos } from './photos';
import { recipes } from './recipes';
import { scenes } from './scenes';
import { settings } from './settings';
import { setup } from './setup';
import { shopping } from './shopping';
import { tools } from './tools';
import { translator } from './translator';

export const pt = {
  ai,
  app,
  backup,
  blends,
  buyCheck,
  charts,
  colorMap,
  colors,
  common,
  customMarkers,
  diary,
  ideaContent,
  ideas,
  importExport,
  markerDetail,
  markers,
  match,
  measuredColor,
  palettes,
  photoPlan,
  photos,
  recipes,
  scenes,
  settings,
  setup,
  shopping,
  tools,
  translator,
};
