export { createI18n } from './create-i18n';
export { useFormatters, useLanguage } from './formatters';
