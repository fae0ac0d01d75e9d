import { i18n } from '../../locales';
import { TargetType } from '../../services/api';
import { getPlayerName } from '../../utils/players';

/** @param {import('../../services/api/generated/types').ReportedContent} content */
export function formatContentTitle({ targetType, author, club }) {
  if (targetType === TargetType.CHALLENGE) {
    return i18n.t('moderation.content.challengeTitle', { club: club.name });
  }
  return targetType === TargetType.CLUB ? club.name : getPlayerName(author);
}

export function formatMatchTitle({ homeClub, awayClub }) {
  return i18n.t('moderation.matchTitle', { home: homeClub.name, away: awayClub.name });
}
