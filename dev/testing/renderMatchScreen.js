import { mockRoute } from './mockServer';
import { renderScreen } from './renderScreen';

/** Renders a screen that loads `match`. Remaining options go to `renderScreen`. */
export function renderMatchScreen(component, match, { params, ...options } = {}) {
  return renderScreen(component, {
    params: { matchId: match.id, ...params },
    api: { 'GET /matches/:matchId': match },
    ...options,
  });
}

/** Mocks a write by the viewer's club, after which the match reads back with `changes`. */
export function mockMatchWrite(match, route, changes) {
  const [method, path] = route.split(' ');
  const updatedMatch = { ...match, ...changes };

  return mockRoute(`${method} /matches/${match.id}/clubs/${match.ownSide.clubId}${path}`, () => {
    mockRoute('GET /matches/:matchId', updatedMatch);
    return updatedMatch;
  });
}
