import IconPalette from '@tabler/icons-react-native/IconPalette';
import { useTranslation } from 'react-i18next';

import { LOCALES } from '@domain/common/fields';

import { useMe } from '@/hooks/auth/use-me';
import { useProfileChoices } from '@/hooks/profile/use-profile';
import { THEMES, usePreferences } from '@/lib/preferences';

import { Section } from '../ui/card';
import { Chips } from '../ui/chips';
import { Field } from '../ui/field';

export function DisplayChoices() {
  const { t } = useTranslation();
  const { locale } = useMe();
  const { setLocale } = useProfileChoices();
  const { theme } = usePreferences();
  return (
    <Section title={t('profile.display')} icon={IconPalette}>
      <Field label={t('common.language')}>
        <Chips
          label={t('common.language')}
          options={LOCALES.map((value) => ({ value, label: t(`common.languages.${value}`) }))}
          value={locale}
          onChange={setLocale}
        />
      </Field>
      <Field label={t('profile.theme')}>
        <Chips
          label={t('profile.theme')}
          options={THEMES.map((value) => ({ value, label: t(`profile.themes.${value}`) }))}
          value={theme}
          onChange={(chosen: typeof theme) => usePreferences.setState({ theme: chosen })}
        />
      </Field>
    </Section>
  );
}
