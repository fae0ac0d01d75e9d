// Playwright route handlers for the states that a working server does not produce.
import { readFileSync } from 'node:fs';

const API_URL_PATTERN = /^http:\/\/[^/]+\/(?!preview\/|media\/)/;
const OPENAPI_URL = new URL('../../server/openapi.json', import.meta.url);
const EMPTY_VALUES = { items: [], reviewCount: 0, disputeCount: 0 };
const NAME_PADDING = ' Chhatrapati Shahu Mahavidyalaya Mandal';

const { schemas } = JSON.parse(readFileSync(OPENAPI_URL)).components;
const MAX_NAME_LENGTHS = {
  displayName: schemas.ProfileRequest.properties.displayName.maxLength,
  name: schemas.ClubRequest.properties.name.maxLength,
  venueName: schemas.ChallengeRequest.properties.venueName.maxLength,
};

function padName(key, value) {
  const isName = key in MAX_NAME_LENGTHS && typeof value === 'string';
  return isName ? value.padEnd(MAX_NAME_LENGTHS[key], NAME_PADDING) : value;
}

export async function transformResponse(route, reviveValue) {
  const response = await route.fetch();
  await route.fulfill({ response, json: JSON.parse(await response.text(), reviveValue) });
}

/** Returns a handler that replaces the JSON of `pathname` with `editBody(json, route)`. */
export function editResponse(pathname, editBody) {
  return async route => {
    if (new URL(route.request().url()).pathname !== pathname) {
      return route.continue();
    }
    const response = await route.fetch();
    return route.fulfill({ response, json: await editBody(await response.json(), route) });
  };
}

export function interceptApiRequests(page, handleRequest) {
  return page.route(API_URL_PATTERN, handleRequest);
}

export function stallRequest() {}

export function abortRequest(route) {
  return route.abort();
}

/** Extends every player, club and venue name in the response to its maximum length. */
export function padResponseNames(route) {
  return transformResponse(route, padName);
}

/** Empties the moderation lists, which every moderator shares. */
export function removeResponseItems(route) {
  return transformResponse(route, (key, value) => EMPTY_VALUES[key] ?? value);
}
