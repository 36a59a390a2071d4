import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import access from '../locales/en/access.json';
import common from '../locales/en/common.json';
import failures from '../locales/en/failures.json';
import history from '../locales/en/history.json';
import library from '../locales/en/library.json';
import nowPlaying from '../locales/en/now-playing.json';
import playlists from '../locales/en/playlists.json';
import search from '../locales/en/search.json';
import settings from '../locales/en/settings.json';
import song from '../locales/en/song.json';
import stats from '../locales/en/stats.json';

const en = {
  access,
  common,
  failures,
  history,
  library,
  nowPlaying,
  playlists,
  search,
  settings,
  song,
  stats,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  // Nothing here is HTML, and a title must show as it is.
  interpolation: { escapeValue: false },
});
