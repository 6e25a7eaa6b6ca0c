import { createInstance } from 'i18next';

import * as en from '@/constants/text/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const catalogue = createInstance();

void catalogue.init({
  lng: 'en',
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  // React escapes what it draws, so escaping here would show users' text with entities in it.
  interpolation: { escapeValue: false },
});

export const t = catalogue.t;
