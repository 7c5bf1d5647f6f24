/** One catalogue a feature and language. Every key starts with its file's name. */
const CATALOGUES = [
  { en: require('./en/account.json'), de: require('./de/account.json'), zh: require('./zh/account.json') },
  { en: require('./en/common.json'), de: require('./de/common.json'), zh: require('./zh/common.json') },
  {
    en: require('./en/companies.json'),
    de: require('./de/companies.json'),
    zh: require('./zh/companies.json'),
  },
  {
    en: require('./en/documents.json'),
    de: require('./de/documents.json'),
    zh: require('./zh/documents.json'),
  },
  { en: require('./en/evidence.json'), de: require('./de/evidence.json'), zh: require('./zh/evidence.json') },
  { en: require('./en/messages.json'), de: require('./de/messages.json'), zh: require('./zh/messages.json') },
  { en: require('./en/pass.json'), de: require('./de/pass.json'), zh: require('./zh/pass.json') },
  { en: require('./en/settings.json'), de: require('./de/settings.json'), zh: require('./zh/settings.json') },
  { en: require('./en/signIn.json'), de: require('./de/signIn.json'), zh: require('./zh/signIn.json') },
  { en: require('./en/visits.json'), de: require('./de/visits.json'), zh: require('./zh/visits.json') },
];

/**
 * @param {import('@shared-compliance/contract/fields').Language} language
 * @returns {Record<string, string>}
 */
export const messagesFor = (language) => Object.assign({}, ...CATALOGUES.map((feature) => feature[language]));

/** Whose conventions dates and numbers follow. */
export const LOCALES = { en: 'en-GB', de: 'de-DE', zh: 'zh-CN' };
