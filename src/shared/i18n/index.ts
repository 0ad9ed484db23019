export { useByteCountFormatter, useFormatters } from './formatters';
export { LanguageContext, useLanguage, useTranslation } from './use-translation';
