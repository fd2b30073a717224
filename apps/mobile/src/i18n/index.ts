import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { backup } from './en/backup';
import { common, units } from './en/common';
import { doses } from './en/doses';
import { log, metrics, progress, symptoms } from './en/journal';
import { problems } from './en/problems';
import { learn, tools } from './en/reference';
import { reminders } from './en/reminders';
import { schedules } from './en/schedules';
import { settings, welcome } from './en/settings';
import { startup, storage } from './en/storage';
import { supplies } from './en/supplies';
import { calendar, gaps, today } from './en/today';
import { treatments } from './en/treatments';

const english = {
  backup,
  calendar,
  common,
  doses,
  gaps,
  learn,
  log,
  metrics,
  problems,
  progress,
  reminders,
  schedules,
  settings,
  startup,
  storage,
  supplies,
  symptoms,
  today,
  tools,
  treatments,
  units,
  welcome,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

const i18n = createInstance();

void i18n.use(initReactI18next).init({
  // With no region, i18next falls back to one/other where the engine has no plural rules.
  lng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  showSupportNotice: false,
  // React Native draws text, never markup.
  interpolation: { escapeValue: false },
});

/** For code outside components, which use `useTranslation`. */
export const t = i18n.t;
