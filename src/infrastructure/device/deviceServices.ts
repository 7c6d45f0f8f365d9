import { getLocales } from 'expo-localization';
import { hide } from 'expo-splash-screen';
import type { Services } from '../../domain/ports/services';
import { widget } from '../widget/widget';
import { cameraPermission } from './cameraPermission';
import { clipboard } from './clipboard';
import { documentPicker } from './documentPicker';
import { fileSystem } from './fileSystem';
import { haptics } from './haptics';
import { idGenerator } from './idGenerator';
import { imageEncoder } from './imageEncoder';
import { imagePicker } from './imagePicker';
import { keepAwake } from './keepAwake';
import { keyValueStorage } from './keyValueStorage';
import { printer } from './printer';
import { share } from './share';
import { zipArchive } from './zipArchive';

export const deviceServices: Services = {
  cameraPermission,
  clipboard,
  clock: { getCurrentDate: () => new Date() },
  deviceLocale: { getLanguageTags: () => getLocales().map(locale => locale.languageTag) },
  documentPicker,
  fileSystem,
  haptics,
  idGenerator,
  imageEncoder,
  imagePicker,
  keepAwake,
  printer,
  share,
  splashScreen: { hideSplashScreen: hide },
  storage: keyValueStorage,
  widget,
  zipArchive,
};
