test('uses the French singular for zero without Intl.PluralRules and Intl.Locale, as on Hermes', () => {
  const nativeDescriptors = Object.getOwnPropertyDescriptors(Intl);
  Reflect.deleteProperty(Intl, 'PluralRules');
  Reflect.deleteProperty(Intl, 'Locale');
  try {
    const { createI18n } = jest.requireActual<typeof import('./create-i18n')>('./create-i18n');
    const { t } = createI18n('fr');

    expect([0, 2].map((count) => t('encyclopedia:speciesCount', { count }))).toEqual([
      '0 espèce',
      '2 espèces'
    ]);
  } finally {
    Object.defineProperties(Intl, nativeDescriptors);
  }
});
