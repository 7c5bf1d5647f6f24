import 'intl-pluralrules';
import { useCallback, useMemo } from 'react';
import { IntlProvider, useIntl } from 'react-intl';
import { LOCALES, messagesFor } from '../../locales';

/** @import { Language } from '@shared-compliance/contract/fields' */

/** @param {import('react').PropsWithChildren<{ language: Language }>} props */
export function LanguageProvider({ language, children }) {
  const messages = useMemo(() => messagesFor(language), [language]);
  return (
    <IntlProvider locale={LOCALES[language]} defaultLocale={LOCALES.en} messages={messages}>
      {children}
    </IntlProvider>
  );
}

/** @typedef {(id: string, values?: Record<string, string | number>) => string} Translate */

/** @returns {Translate} */
export function useT() {
  const intl = useIntl();
  return useCallback((id, values) => intl.formatMessage({ id }, values), [intl]);
}

const DAY = /** @type {const} */ ({ day: 'numeric', month: 'short', year: 'numeric' });
const CLOCK = /** @type {const} */ ({ hour: '2-digit', minute: '2-digit' });
const KB = 1024;

/** Dates, times and sizes as every screen writes them. Instants are in the device's zone unless one is given. */
export function useFormat() {
  const intl = useIntl();
  return useMemo(() => {
    /** @type {(options: Intl.DateTimeFormatOptions) => (value: string | number, timeZone?: string) => string} */
    const instant = (options) => (value, timeZone) => intl.formatDate(value, { ...options, timeZone });
    return {
      date: instant(DAY),
      time: instant(CLOCK),
      dateTime: instant({ ...DAY, ...CLOCK }),
      /**
       * A YYYY-MM-DD date, which is the same day in every zone.
       * @param {string} date
       * @param {Intl.DateTimeFormatOptions} [options]
       */
      calendarDate: (date, options) => instant({ ...DAY, ...options })(`${date}T00:00:00Z`, 'UTC'),
      /** @param {number} bytes */
      size: (bytes) =>
        bytes < KB * KB
          ? `${intl.formatNumber(Math.ceil(bytes / KB))} KB`
          : `${intl.formatNumber(bytes / KB / KB, { maximumFractionDigits: 1 })} MB`,
    };
  }, [intl]);
}
