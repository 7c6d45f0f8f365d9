import type { TFunction } from 'i18next';
import { scenes as english } from '../../../infrastructure/i18n/locales/en/scenes';

function hasKey<Texts extends object>(texts: Texts, key: string): key is keyof Texts & string {
  return Object.prototype.hasOwnProperty.call(texts, key);
}

/** Returns a generic title for a `sceneId` that is not bundled. */
export function getSceneTitle(t: TFunction, sceneId: string): string {
  return hasKey(english.titles, sceneId) ? t(`scenes.titles.${sceneId}`) : t('scenes.unknownTitle');
}

/** Returns an empty string for a `role` that no bundled scene has. */
export function getRoleLabel(t: TFunction, role: string): string {
  return hasKey(english.roles, role) ? t(`scenes.roles.${role}`) : '';
}
