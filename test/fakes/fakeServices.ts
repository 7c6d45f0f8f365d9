import { createFakeAiClient, createFakeOnDeviceModel } from './fakeAi';
import { createFakeDocumentPicker } from './fakeDocumentPicker';
import { createFakeImageEncoder } from './fakeImageEncoder';
import { createFakeImagePicker } from './fakeImagePicker';
import { createMemoryFileSystem } from './memoryFileSystem';
import { createMemoryKeychain } from './memoryKeychain';
import { createMemoryStorage } from './memoryStorage';
import { createMemoryZipArchive } from './memoryZipArchive';

export function createFakeServices() {
  const fileSystem = createMemoryFileSystem();
  let clipboardText = '';
  let idCount = 0;
  return {
    aiClient: createFakeAiClient(),
    cameraPermission: {
      requestAccess: jest.fn(async () => true),
      openSettings: jest.fn(async () => {}),
    },
    clipboard: {
      readText: jest.fn(async () => clipboardText),
      writeText: jest.fn(async text => {
        clipboardText = text;
      }),
    },
    clock: { getCurrentDate: jest.fn(() => new Date(2027, 0, 8, 12)) },
    deviceLocale: { getLanguageTags: jest.fn(() => ['en-GB']) },
    documentPicker: createFakeDocumentPicker(fileSystem),
    fileSystem,
    haptics: { triggerSelection: jest.fn(), triggerImpact: jest.fn() },
    idGenerator: { generateId: () => `id${++idCount}` },
    imageEncoder: createFakeImageEncoder(fileSystem),
    imagePicker: createFakeImagePicker(fileSystem),
    keepAwake: { setEnabled: jest.fn() },
    keychain: createMemoryKeychain(),
    networkStatus: { isOffline: jest.fn(async () => false) },
    onDeviceModel: createFakeOnDeviceModel(),
    printer: { printHtml: jest.fn(async () => {}) },
    screenReader: { isEnabled: jest.fn(async () => false) },
    share: { shareText: jest.fn(async () => 'unknown'), shareFile: jest.fn(async () => 'unknown') },
    splashScreen: { hideSplashScreen: jest.fn() },
    storage: createMemoryStorage(),
    systemAppearance: { setTheme: jest.fn() },
    widget: { requestUpdate: jest.fn(async () => {}) },
    zipArchive: createMemoryZipArchive(fileSystem),
  };
}
