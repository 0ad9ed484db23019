import { createLazyValue } from '@/shared/lib';

import { useLanguage, useTranslation } from './use-translation';

export function useFormatters() {
  return FORMATTERS[useLanguage()];
}

const BYTE_UNITS = [
  { key: 'gigabytes', byteCount: 1e9 },
  { key: 'megabytes', byteCount: 1e6 }
] as const;
const SMALLEST_BYTE_UNIT = { key: 'kilobytes', byteCount: 1e3 } as const;

export function useByteCountFormatter(): (byteCount: number) => string {
  const { t } = useTranslation('common');
  const { formatNumber } = useFormatters();
  return (byteCount) => {
    const unit = BYTE_UNITS.find((unit) => byteCount >= unit.byteCount) ?? SMALLEST_BYTE_UNIT;
    return t(unit.key, { value: formatNumber(byteCount / unit.byteCount) });
  };
}

// Constructing an Intl formatter crosses into native code on Hermes, so each is built once.
function createFormatters(locale: string) {
  const createNumberFormatter = (options: Intl.NumberFormatOptions) => {
    const getFormat = createLazyValue(() => new Intl.NumberFormat(locale, options));
    return (value: number) => getFormat().format(value);
  };
  const createTimeFormatter = (options: Intl.DateTimeFormatOptions) => {
    const getFormat = createLazyValue(() => new Intl.DateTimeFormat(locale, options));
    return (unixMilliseconds: number) => getFormat().format(unixMilliseconds);
  };
  const date = { day: 'numeric', month: 'short', year: 'numeric' } as const;
  return {
    /** At most one decimal. */
    formatNumber: createNumberFormatter({ maximumFractionDigits: 1 }),
    /** Takes a fraction: 0.875 gives "87.5%". */
    formatPercent: createNumberFormatter({ style: 'percent', maximumFractionDigits: 1 }),
    formatDate: createTimeFormatter(date),
    formatDateTime: createTimeFormatter({ ...date, hour: '2-digit', minute: '2-digit' })
  };
}

const FORMATTERS = { en: createFormatters('en-GB'), fr: createFormatters('fr-FR') };
