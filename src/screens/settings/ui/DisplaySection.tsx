import type { ComponentProps } from 'react';
import { useSelector } from 'react-redux';

import {
  changePreferences,
  changeSettings,
  selectPreferences,
  selectSettings
} from '@/entities/settings';
import { useTranslation } from '@/shared/i18n';
import { useAppDispatch } from '@/shared/store';
import { spacing } from '@/shared/theme';
import { AppText, Card, Column, Section, SegmentedControl } from '@/shared/ui';

const LANGUAGES = ['en', 'fr'] as const;
const THEMES = ['system', 'light', 'dark'] as const;
const UNITS = ['metric', 'imperial'] as const;

export function DisplaySection() {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const preferences = useSelector(selectPreferences);
  const settings = useSelector(selectSettings);
  return (
    <Section title={t('display')}>
      <Card style={{ gap: spacing.md }}>
        <LabelledChoice
          label={t('language')}
          options={LANGUAGES.map((value) => ({ value, label: t(`languages.${value}`) }))}
          value={preferences.language}
          onChange={(language) => dispatch(changePreferences({ language }))}
        />
        <LabelledChoice
          label={t('theme')}
          options={THEMES.map((value) => ({ value, label: t(`themes.${value}`) }))}
          value={preferences.theme}
          onChange={(theme) => dispatch(changePreferences({ theme }))}
        />
        <LabelledChoice
          label={t('units')}
          options={UNITS.map((value) => ({ value, label: t(`unitSystems.${value}`) }))}
          value={settings.units}
          onChange={(units) => dispatch(changeSettings({ units }))}
        />
      </Card>
    </Section>
  );
}

function LabelledChoice<Value extends string>(
  props: ComponentProps<typeof SegmentedControl<Value>>
) {
  return (
    <Column gap="xs">
      <AppText variant="captionStrong" color="textSecondary">
        {props.label}
      </AppText>
      <SegmentedControl {...props} />
    </Column>
  );
}
