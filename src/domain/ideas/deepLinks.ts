/** The scheme is also registered in AndroidManifest.xml and Info.plist. */
export const URL_PREFIX = 'nibwise://';
export const IDEAS_PATH = 'ideas';
export const SETUP_PATH = 'setup';

export const SETUP_URL = `${URL_PREFIX}${SETUP_PATH}`;

export function createIdeaUrl(ideaId: string): string {
  return `${URL_PREFIX}${IDEAS_PATH}/${ideaId}`;
}
