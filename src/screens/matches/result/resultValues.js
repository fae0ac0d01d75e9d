import { parseWholeNumber } from '../../../utils/validation';
import { findOpponentSubmission, findOwnSubmission } from '../matchSelectors';
import { FULL_SIDE_PLAYER_COUNT, MIN_SIDE_PLAYER_COUNT } from '../sideSizes';

/** The `winner` value of a draw. Otherwise `winner` is a club id, or null before the choice. */
export const DRAW = 'draw';

const SCORE_FIELDS = ['homeRuns', 'homeWickets', 'awayRuns', 'awayWickets'];

function mapScoreFields(getValue) {
  return Object.fromEntries(SCORE_FIELDS.map(name => [name, getValue(name)]));
}

/** Converts the API's `result`, if any, to the values of the score and winner fields. */
export function buildResultValues(result) {
  if (!result) {
    return { ...mapScoreFields(() => ''), winner: null };
  }
  return { ...mapScoreFields(name => String(result[name])), winner: result.winnerClubId ?? DRAW };
}

/** The available players, plus those who never answered if a side needs them and has room. */
function listExpectedAttendees(squad) {
  const availablePlayers = squad.filter(({ available }) => available);
  const possiblePlayers = squad.filter(({ available }) => available !== false);
  const isShortOfPlayers = availablePlayers.length < MIN_SIDE_PLAYER_COUNT;
  return isShortOfPlayers && possiblePlayers.length <= FULL_SIDE_PLAYER_COUNT
    ? possiblePlayers
    : availablePlayers;
}

export function buildDefaultValues(match) {
  const { squad, ownRating } = match.ownSide;
  const ownSubmission = findOwnSubmission(match);
  const attendees = ownSubmission
    ? squad.filter(({ attended }) => attended)
    : listExpectedAttendees(squad);

  return {
    ...buildResultValues(ownSubmission ?? findOpponentSubmission(match)),
    attendedUserIds: attendees.map(({ player }) => player.id),
    opponentSportsmanship: ownRating,
  };
}

export function parseResult(values) {
  return {
    ...mapScoreFields(name => parseWholeNumber(values[name])),
    winnerClubId: values.winner === DRAW ? null : values.winner,
  };
}

export function isSameResult(values, submission) {
  return Object.entries(parseResult(values)).every(([name, value]) => submission[name] === value);
}

/** Omits ids outside `squad`: a restored draft can name a player who has since left. */
export function listSelectedPlayers(squad, playerIds) {
  return squad.map(({ player }) => player).filter(({ id }) => playerIds.includes(id));
}

export function buildSubmissionRequest(values, squad) {
  return {
    ...parseResult(values),
    attendedUserIds: listSelectedPlayers(squad, values.attendedUserIds).map(({ id }) => id),
    opponentSportsmanship: values.opponentSportsmanship,
  };
}
