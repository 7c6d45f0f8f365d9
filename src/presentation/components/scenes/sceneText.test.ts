import { createI18n } from '../../../infrastructure/i18n/createI18n';
import { getRoleLabel, getSceneTitle } from './sceneText';

const { t } = createI18n('de');

test('translates the title of a bundled scene', () => {
  expect(getSceneTitle(t, 'autumnPath')).toBe('Herbstweg');
});

test('returns a generic title for an unknown sceneId', () => {
  expect(getSceneTitle(t, 'removedScene')).toBe('Szene');
});

test('translates a known role', () => {
  expect(getRoleLabel(t, 'sky')).toBe('Himmel');
});

test.each(['removedRole', 'constructor'])('returns no label for the unknown role %s', role => {
  expect(getRoleLabel(t, role)).toBe('');
});
