import { TargetType } from '../../services/api';
import { getPlayerName } from '../../utils/players';

/** @param {import('../../services/api/generated/types').ReportedContent} content */
function getContentName({ author, club }) {
  return club ? club.name : getPlayerName(author);
}

/** "Vicky R", "Prime Punters" or "Challenge by Prime Punters" */
export function formatContentTitle(t, content) {
  const name = getContentName(content);
  return content.targetType === TargetType.CHALLENGE
    ? t('moderation.content.challengeTitle', { club: name })
    : name;
}

/** Names `content` inside a sentence: "the profile of Vicky R". */
export function formatContentReference(t, content) {
  return t(`moderation.content.references.${content.targetType}`, {
    name: getContentName(content),
  });
}

export function formatMatchTitle(t, { homeClub, awayClub }) {
  return t('moderation.matchTitle', { home: homeClub.name, away: awayClub.name });
}
