import { createNearestPage } from './factories';
import { renderScreen } from './renderScreen';

/** Renders a screen whose route names `club`, with the server answering that club. */
export function renderClubScreen(component, club, { api, ...options } = {}) {
  return renderScreen(component, {
    params: { clubId: club.id },
    api: { 'GET /clubs/:clubId': club, 'GET /places/nearest': createNearestPage(), ...api },
    ...options,
  });
}
