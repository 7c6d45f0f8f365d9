import { getLocales } from 'expo-localization';
import { hide } from 'expo-splash-screen';
import { AccessibilityInfo, Appearance } from 'react-native';
import { createAiClient } from '../../data/ai/createAiClient';
import { PROVIDER_BASE_URLS } from '../../data/ai/hostedModel';
import type { Services } from '../../domain/ports/services';
import type { Clock, DeviceLocale } from '../../domain/ports/system';
import { createWidget } from '../widget/androidWidget';
import { cameraPermission } from './cameraPermission';
import { clipboard } from './clipboard';
import { documentPicker } from './documentPicker';
import { fileSystem } from './fileSystem';
import { haptics } from './haptics';
import { idGenerator } from './idGenerator';
import { imageEncoder } from './imageEncoder';
import { imagePicker } from './imagePicker';
import { keepAwake } from './keepAwake';
import { keychain } from './keychain';
import { keyValueStorage } from './keyValueStorage';
import { networkStatus } from './networkStatus';
import { createOnDeviceModel } from './onDeviceModel';
import { printer } from './printer';
import { share } from './share';
import NativeOnDeviceModelAndroid from './specs/NativeOnDeviceModelAndroid';
import { zipArchive } from './zipArchive';

const clock: Clock = { getCurrentDate: () => new Date() };
const deviceLocale: DeviceLocale = {
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
};
const onDeviceModel = createOnDeviceModel(NativeOnDeviceModelAndroid);

export const deviceServices: Services = {
  aiClient: createAiClient(PROVIDER_BASE_URLS, onDeviceModel),
  cameraPermission,
  clipboard,
  clock,
  deviceLocale,
  documentPicker,
  fileSystem,
  haptics,
  idGenerator,
  imageEncoder,
  imagePicker,
  keepAwake,
  keychain,
  networkStatus,
  onDeviceModel,
  printer,
  screenReader: { isEnabled: () => AccessibilityInfo.isScreenReaderEnabled() },
  share,
  splashScreen: { hideSplashScreen: hide },
  storage: keyValueStorage,
  systemAppearance: {
    setTheme: theme => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  },
  widget: createWidget({ clock, deviceLocale, storage: keyValueStorage }),
  zipArchive,
};
