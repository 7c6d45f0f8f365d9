import type { AiClient, OnDeviceModel } from './ai';
import type { DocumentPicker } from './documentPicker';
import type { FileSystem } from './fileSystem';
import type { ImageEncoder } from './imageEncoder';
import type { CameraPermission, ImagePicker } from './imagePicker';
import type { Keychain } from './keychain';
import type { KeyValueStorage } from './keyValueStorage';
import type { NetworkStatus } from './networkStatus';
import type { Share } from './share';
import type {
  Clipboard,
  Clock,
  DeviceLocale,
  Haptics,
  IdGenerator,
  KeepAwake,
  Printer,
  ScreenReader,
  SplashScreen,
  SystemAppearance,
} from './system';
import type { Widget } from './widget';
import type { ZipArchive } from './zipArchive';

/** Everything the app needs from its environment. Each entry point passes its own implementations. */
export interface Services {
  aiClient: AiClient;
  cameraPermission: CameraPermission;
  clipboard: Clipboard;
  clock: Clock;
  deviceLocale: DeviceLocale;
  documentPicker: DocumentPicker;
  fileSystem: FileSystem;
  haptics: Haptics;
  idGenerator: IdGenerator;
  imageEncoder: ImageEncoder;
  imagePicker: ImagePicker;
  keepAwake: KeepAwake;
  keychain: Keychain;
  networkStatus: NetworkStatus;
  onDeviceModel: OnDeviceModel;
  printer: Printer;
  screenReader: ScreenReader;
  share: Share;
  splashScreen: SplashScreen;
  storage: KeyValueStorage;
  systemAppearance: SystemAppearance;
  widget: Widget;
  zipArchive: ZipArchive;
}
