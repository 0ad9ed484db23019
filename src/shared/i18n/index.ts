export { createI18n } from './create-i18n';
export { useByteCountFormatter, useFormatters, useLanguage } from './formatters';
