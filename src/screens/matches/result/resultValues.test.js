import {
  createMatchAwaitingResult,
  createOwnSide,
  createSquadPlayer,
} from '../../../../dev/testing/matchFactories';
import { buildDefaultValues, buildSubmissionRequest } from './resultValues';

const unansweredPlayer = createSquadPlayer('Nikhil Pawar');
const unavailablePlayer = createSquadPlayer('Joel D’Souza', { available: false });

function createAvailablePlayers(count) {
  return Array.from({ length: count }, () => createSquadPlayer('Arjun Kale', { available: true }));
}

function buildSquadValues(squad) {
  return buildDefaultValues(createMatchAwaitingResult({ ownSide: createOwnSide({ squad }) }));
}

function listPlayerIds(squad) {
  return squad.map(({ player }) => player.id);
}

it('preselects only the available players when there are 6', () => {
  const availablePlayers = createAvailablePlayers(6);

  const values = buildSquadValues([...availablePlayers, unansweredPlayer, unavailablePlayer]);

  expect(values.attendedUserIds).toEqual(listPlayerIds(availablePlayers));
});

it.each([0, 5])('also preselects unanswered players when %i are available', availableCount => {
  const expectedAttendees = [...createAvailablePlayers(availableCount), unansweredPlayer];

  const values = buildSquadValues([...expectedAttendees, unavailablePlayer]);

  expect(values.attendedUserIds).toEqual(listPlayerIds(expectedAttendees));
});

it.each([
  [11, 9],
  [2, 10],
])('preselects %i players when 2 are available and %i unanswered', (expectedCount, length) => {
  const unansweredPlayers = Array.from({ length }, () => createSquadPlayer('Nikhil Pawar'));

  const values = buildSquadValues([...createAvailablePlayers(2), ...unansweredPlayers]);

  expect(values.attendedUserIds).toHaveLength(expectedCount);
});

it('omits a selected player who has left the squad', () => {
  const squad = createAvailablePlayers(1);
  const values = buildSquadValues([...squad, unansweredPlayer]);

  const request = buildSubmissionRequest(values, squad);

  expect(request.attendedUserIds).toEqual(listPlayerIds(squad));
});
