import type { TFunction } from 'i18next';
import { getBundledCatalog } from '../../data/catalog/loadCatalog';
import { IDEAS } from '../../data/content/ideaLibrary';
import { readStoredData } from '../../data/storage/readStoredData';
import type { UserData } from '../../data/storage/recordTypes';
import { createEffectiveCatalog } from '../../domain/catalog/effectiveCatalog';
import { createCollection, isEveryColorDry } from '../../domain/collection/collection';
import { indexBy } from '../../domain/common/groupBy';
import { formatLocalDate } from '../../domain/common/localDate';
import { DEFAULT_SETTINGS, resolveLanguage } from '../../domain/entities/settings';
import { getDailyIdea } from '../../domain/ideas/dailyIdea';
import { createIdeaUrl, SETUP_URL, URL_PREFIX } from '../../domain/ideas/deepLinks';
import { applyPaletteRule } from '../../domain/ideas/paletteRules';
import type { Services } from '../../domain/ports/services';
import { createI18n } from '../i18n/createI18n';
import { formatDailyIdeaLabel, getIdeaText } from '../i18n/ideaText';

export type WidgetServices = Pick<Services, 'clock' | 'deviceLocale' | 'storage'>;

export interface WidgetSwatch {
  hex: string;
  code?: string;
}

export interface WidgetContent {
  title: string;
  subtitle: string;
  swatches: readonly WidgetSwatch[];
  /** The deep link that a tap opens. */
  url: string;
}

/** `userData` is undefined when storage could not be read. */
function createContent(
  t: TFunction,
  userData: UserData | undefined,
  localDate: string,
): WidgetContent {
  const idea = getDailyIdea(IDEAS, localDate);
  const exampleSwatches = idea.exampleHexes.map(hex => ({ hex }));
  if (!userData) {
    return {
      title: t('ideas.widget.openApp'),
      subtitle: t('ideas.widget.readFailed'),
      swatches: exampleSwatches,
      url: URL_PREFIX,
    };
  }
  const collection = createCollection(
    createEffectiveCatalog(getBundledCatalog(), userData.customMarkers, userData.measuredColors),
    indexBy(userData.ownedMarkers, ({ markerId }) => markerId),
  );
  if (collection.usableMarkers.length === 0) {
    return {
      title: t('markers.addMarkers'),
      subtitle: t(isEveryColorDry(collection) ? 'markers.allDry' : 'ideas.setup.message'),
      swatches: exampleSwatches,
      url: SETUP_URL,
    };
  }
  return {
    title: getIdeaText(t, idea).title,
    subtitle: formatDailyIdeaLabel(t, idea),
    swatches: applyPaletteRule(idea, collection.usableMarkers, localDate).map(
      ({ marker }) => marker,
    ),
    url: createIdeaUrl(idea.id),
  };
}

/** Only reads storage. A failed read gives a prompt to open the app, which explains the failure. */
export async function loadWidgetContent({
  clock,
  deviceLocale,
  storage,
}: WidgetServices): Promise<WidgetContent> {
  const storedData = await readStoredData(storage).catch(() => undefined);
  const settings = storedData?.userData.settings[0] ?? DEFAULT_SETTINGS;
  const { t } = createI18n(resolveLanguage(settings.language, deviceLocale.getLanguageTags()));
  return createContent(t, storedData?.userData, formatLocalDate(clock.getCurrentDate()));
}
