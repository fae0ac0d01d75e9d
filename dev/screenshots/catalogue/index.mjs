import { authStates } from './auth.mjs';
import { challengeStates } from './challenges.mjs';
import { clubStates } from './clubs.mjs';
import { discoverStates } from './discover.mjs';
import { homeStates } from './home.mjs';
import { leaderboardStates } from './leaderboards.mjs';
import { matchDetailStates } from './matchDetail.mjs';
import { matchStates } from './matches.mjs';
import { membershipStates } from './memberships.mjs';
import { moderationStates } from './moderation.mjs';
import { notificationStates } from './notifications.mjs';
import { placeStates } from './places.mjs';
import { playerStates } from './players.mjs';
import { settingsStates } from './settings.mjs';

/**
 * @typedef {object} ScreenState
 * @property {string} name `<screen>.<state>`, the title of the test and the name of its images.
 * @property {string} [login] A key of `createAccounts()`. Without it the app opens signed out.
 * @property {object} [device] Overrides the preview's device settings.
 * @property {Function} [handleRequest] Intercepts the API requests from launch on.
 * @property {string} [route] A value of `Routes`.
 * @property {(sampleData: object) => object} [getParams] Returns the params of `route`.
 * @property {boolean} [canGoBack] Keeps Home behind `route`, at the cost of rendering it too.
 * @property {Function[]} [steps] The user's actions after the route has opened.
 * @property {string | RegExp} [expectedText] Shows that the state was reached.
 * @property {boolean} [isLoading] Expects a loading indicator instead of `expectedText`.
 * @property {boolean} [hasEventText] Shows a dialog, toast or field error. Its text is translated
 *   once, so the state is opened again for each language.
 * @property {boolean} [isPrimary] Also captures the state scrolled, and with the longest names.
 */

/** @type {ScreenState[]} */
export const STATES = [
  authStates,
  homeStates,
  discoverStates,
  leaderboardStates,
  notificationStates,
  playerStates,
  placeStates,
  clubStates,
  membershipStates,
  challengeStates,
  matchDetailStates,
  matchStates,
  settingsStates,
  moderationStates,
].flat(2);
