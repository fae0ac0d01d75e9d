import app from './app.json';
import auth from './auth.json';
import challenges from './challenges.json';
import clubs from './clubs.json';
import discover from './discover.json';
import home from './home.json';
import leaderboards from './leaderboards.json';
import matches from './matches.json';
import moderation from './moderation.json';
import notifications from './notifications.json';
import places from './places.json';
import players from './players.json';
import safety from './safety.json';
import settings from './settings.json';
import ui from './ui.json';

const areas = [
  app,
  auth,
  challenges,
  clubs,
  discover,
  home,
  leaderboards,
  matches,
  moderation,
  notifications,
  places,
  players,
  safety,
  settings,
  ui,
];

function mergeTranslations(target, source) {
  const mergedEntries = Object.entries(source).map(([key, value]) => [
    key,
    typeof target[key] === 'object' ? mergeTranslations(target[key], value) : value,
  ]);
  return { ...target, ...Object.fromEntries(mergedEntries) };
}

export const en = areas.reduce(mergeTranslations, {});
