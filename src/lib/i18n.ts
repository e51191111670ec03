import './plural-rules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { z } from 'zod';

import { de } from '@/locales/de';
import { en } from '@/locales/en';

import { usePreferences } from './preferences';
import { describeIssue } from './validation';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  resources: { en: { translation: en }, de: { translation: de } },
  lng: usePreferences.getState().locale,
  fallbackLng: 'en',
  initAsync: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});

usePreferences.subscribe(({ locale }) => {
  if (locale !== i18next.language) void i18next.changeLanguage(locale);
});

z.config({ customError: describeIssue });
