import { readFileSync } from 'node:fs';
import { waitFor } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import { createOwnedMarker, createOwnedMarkers, getMarker } from '../../../test/support/markers';
import { seedUserData } from '../../../test/support/storage';
import { DEFAULT_SETTINGS } from '../../domain/entities/settings';
import { darkTheme, lightTheme } from '../../presentation/theme/theme';
import { createWidget, registerWidgetTask, WIDGET_NAME } from './androidWidget';
import { WIDGET_COLORS } from './DailyIdeaWidget';

const mockNativeModule = { drawWidgetById: jest.fn(), getWidgetInfo: jest.fn() };

// Only the native module is replaced. The library's task provider and tree builder are real.
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  get AndroidWidget() {
    return mockNativeModule;
  },
}));

const WIDGET_INFO = { widgetName: WIDGET_NAME, widgetId: 7, width: 320, height: 150 };
const SUNSET_MARKER_IDS = ['Y15', 'YR02', 'R85', 'BV08'].map(code => `copic-sketch:${code}`);
const FILLED_COLLECTION = { ownedMarkers: createOwnedMarkers(SUNSET_MARKER_IDS) };

/** The clock is set to the last minute of a day whose idea is 'sunset'. */
async function createServices(userData = {}) {
  const services = createFakeServices();
  services.clock.getCurrentDate.mockReturnValue(new Date(2027, 0, 23, 23, 59));
  await seedUserData(services, userData);
  return services;
}

/** Runs the headless task as Android does, and returns the trees that reach the native module. */
async function runWidgetTask(services, widgetAction = 'WIDGET_UPDATE') {
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerWidgetTask(services);
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  await getTask()({ ...WIDGET_INFO, widgetAction });
  return mockNativeModule.drawWidgetById.mock.lastCall?.[0];
}

function listPropValues({ props, children }, propName) {
  return [props[propName], ...children.flatMap(child => listPropValues(child, propName))].filter(
    Boolean,
  );
}

function listSwatchHexes({ children: [swatchRow] }) {
  return listPropValues(swatchRow, 'backgroundColor');
}

beforeEach(() => {
  mockNativeModule.drawWidgetById.mockClear();
});

test.each(['WIDGET_ADDED', 'WIDGET_UPDATE', 'WIDGET_RESIZED'])(
  'draws the idea of the day with its marker codes on %s',
  async widgetAction => {
    const { light } = await runWidgetTask(await createServices(FILLED_COLLECTION), widgetAction);

    expect(listPropValues(light, 'text')).toEqual([
      'Y15',
      'YR02',
      'R85',
      'BV08',
      'Four-marker sunset',
      'Idea of the day · 20 min',
    ]);
  },
);

test('fills the swatches with the owned colours', async () => {
  const { light } = await runWidgetTask(await createServices(FILLED_COLLECTION));

  expect(listSwatchHexes(light)).toEqual(SUNSET_MARKER_IDS.map(id => getMarker(id).hex));
});

test('uses a measured colour in place of the catalog colour', async () => {
  const measuredColors = [
    { inkId: 'copic:Y15', hex: '#F5D060', measuredAt: '2027-01-01T00:00:00.000Z' },
  ];

  const { light } = await runWidgetTask(
    await createServices({ ...FILLED_COLLECTION, measuredColors }),
  );

  expect(listSwatchHexes(light)).toContain('#F5D060');
});

test('links to the idea that it shows', async () => {
  const { light } = await runWidgetTask(await createServices(FILLED_COLLECTION));

  expect(light.props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'nibwise://ideas/sunset' },
  });
});

test('draws the next idea after local midnight', async () => {
  const services = await createServices(FILLED_COLLECTION);
  await runWidgetTask(services);
  services.clock.getCurrentDate.mockReturnValue(new Date(2027, 0, 24, 0, 0));

  const { light } = await runWidgetTask(services);

  expect(listPropValues(light, 'text')).toContain('Shade a sphere');
});

test('prompts for setup when nothing is owned', async () => {
  const { light } = await runWidgetTask(createFakeServices());

  expect(listPropValues(light, 'text')).toContain('Add markers');
  expect(light.props.clickActionData).toEqual({ uri: 'nibwise://setup' });
});

test('says so when every marker is dried out', async () => {
  const ownedMarkers = [createOwnedMarker('copic-sketch:Y15', { inkLevel: 'dry' })];

  const { light } = await runWidgetTask(await createServices({ ownedMarkers }));

  expect(light.props.accessibilityLabel).toContain('dried out');
});

test('uses the stored language', async () => {
  const settings = [{ ...DEFAULT_SETTINGS, language: 'de' }];

  const { light } = await runWidgetTask(await createServices({ ...FILLED_COLLECTION, settings }));

  expect(listPropValues(light, 'text')).toContain('Abendrot mit vier Markern');
});

test('draws a light and a dark variant', async () => {
  const { light, dark } = await runWidgetTask(await createServices(FILLED_COLLECTION));

  expect(light.props.backgroundColor).toBe(lightTheme.colors.surface);
  expect(dark.props.backgroundColor).toBe(darkTheme.colors.surface);
});

test('has the same colour tokens as the app', () => {
  expect({ light: lightTheme.colors, dark: darkTheme.colors }).toMatchObject(WIDGET_COLORS);
});

test('writes nothing to the storage of a fresh install', async () => {
  const services = createFakeServices();

  await runWidgetTask(services);

  expect(services.storage.values.size).toBe(0);
});

test('prompts to open the app when storage cannot be read', async () => {
  const services = await createServices(FILLED_COLLECTION);
  jest.spyOn(services.storage, 'getAllKeys').mockRejectedValue(new Error('I/O error'));

  const { light } = await runWidgetTask(services);

  expect(listPropValues(light, 'text')).toContain('Open Nibwise');
});

test('redraws a placed widget on requestUpdate', async () => {
  mockNativeModule.getWidgetInfo.mockResolvedValue([WIDGET_INFO]);

  await createWidget(await createServices(FILLED_COLLECTION)).requestUpdate();

  await waitFor(() =>
    expect(mockNativeModule.drawWidgetById).toHaveBeenCalledWith(
      expect.anything(),
      WIDGET_NAME,
      WIDGET_INFO.widgetId,
    ),
  );
});

test('has the name of the receiver in the Android manifest', () => {
  const manifest = readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8');

  expect(manifest).toContain(`android:name=".widget.${WIDGET_NAME}"`);
});
