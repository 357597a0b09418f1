import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import catchEditor from './en/catchEditor.json';
import common from './en/common.json';
import guide from './en/guide.json';
import licence from './en/licence.json';
import logbook from './en/logbook.json';
import more from './en/more.json';
import regulations from './en/regulations.json';
import report from './en/report.json';
import species from './en/species.json';
import surveys from './en/surveys.json';
import weather from './en/weather.json';

const translation = {
  ...catchEditor,
  ...common,
  ...guide,
  ...licence,
  ...logbook,
  ...more,
  ...regulations,
  ...report,
  ...species,
  ...surveys,
  ...weather,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders text, not markup.
  interpolation: { escapeValue: false },
});
