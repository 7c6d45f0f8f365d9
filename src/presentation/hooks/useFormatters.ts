import { useTranslation } from 'react-i18next';
import { memoizeLastCall } from '../../domain/common/memoize';
import type { DeviceLocale } from '../../domain/ports/system';
import { useServices } from '../store/contexts';

export interface Formatters {
  /** The UI language, with the device's region when the device uses that language. */
  localeTag: string;
  /** Formats with at most two decimals. */
  formatNumber(value: number): string;
  /** "ΔE 3.9". */
  formatDeltaE(deltaE: number): string;
  /** "6 January 2027". */
  formatDate(date: Date): string;
}

const getFormatters = memoizeLastCall(
  (language: string, deviceLocale: DeviceLocale): Formatters => {
    const localeTag =
      deviceLocale.getLanguageTags().find(tag => tag.startsWith(`${language}-`)) ?? language;
    const numberFormat = new Intl.NumberFormat(localeTag, { maximumFractionDigits: 2 });
    const deltaEFormat = new Intl.NumberFormat(localeTag, {
      minimumFractionDigits: 1,
      maximumFractionDigits: 1,
    });
    const dateFormat = new Intl.DateTimeFormat(localeTag, {
      day: 'numeric',
      month: 'long',
      year: 'numeric',
    });
    return {
      localeTag,
      formatNumber: value => numberFormat.format(value),
      formatDeltaE: deltaE => `ΔE ${deltaEFormat.format(deltaE)}`,
      formatDate: date => dateFormat.format(date),
    };
  },
);

export function useFormatters(): Formatters {
  const { i18n } = useTranslation();
  return getFormatters(i18n.language, useServices().deviceLocale);
}
