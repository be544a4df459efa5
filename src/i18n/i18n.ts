import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as english from '@/locales/en/namespaces';
import * as simplifiedChinese from '@/locales/zh-Hans/namespaces';
import * as traditionalChinese from '@/locales/zh-Hant/namespaces';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof english;
  }
}

export const resources = {
  'zh-Hans': { ...simplifiedChinese },
  'zh-Hant': { ...traditionalChinese },
  en: { ...english },
};

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: 'en',
  fallbackLng: false,
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});
