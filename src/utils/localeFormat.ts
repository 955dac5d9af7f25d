import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { enUS } from 'date-fns/locale/en-US';
import type { LocaleFormat } from '../types/region';

const BYTE_UNITS = ['KB', 'MB', 'GB', 'TB'];
const MONTH_FIRST_REGIONS = /-(US|CA|PH)\b/;

export const DEVICE_LOCALE = new Intl.NumberFormat().resolvedOptions().locale;

export function createLocaleFormat(locale: string): LocaleFormat {
  const integerFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 0 });
  const decimalFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const isMonthFirst = MONTH_FIRST_REGIONS.test(locale);
  const dateOptions = { locale: isMonthFirst ? enUS : enGB };

  function formatCount(count: number, noun: string, pluralNoun = `${noun}s`): string {
    return `${integerFormat.format(count)} ${count === 1 ? noun : pluralNoun}`;
  }

  function formatBytes(byteCount: number): string {
    if (byteCount < 1000) {
      return formatCount(byteCount, 'byte');
    }
    let value = byteCount / 1000;
    let unitIndex = 0;
    while (Math.round(value) >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
      value /= 1000;
      unitIndex++;
    }
    const numberFormat = value < 100 && unitIndex > 0 ? decimalFormat : integerFormat;
    return `${numberFormat.format(value)} ${BYTE_UNITS[unitIndex]}`;
  }

  return {
    isMonthFirst,
    formatNumber: (value) => integerFormat.format(value),
    formatCount,
    formatBytes,
    formatPattern: (time, pattern) => format(time, pattern, dateOptions),
  };
}

export const DEVICE_FORMAT = createLocaleFormat(DEVICE_LOCALE);
