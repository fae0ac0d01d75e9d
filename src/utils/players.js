import { i18n } from '../locales';

/** Returns false for an anonymous or deleted player. The signed-in user has no `visibility`. */
export function isPlayerVisible({ visibility = 'visible' }) {
  return visibility === 'visible';
}

export function getPlayerName(player) {
  return isPlayerVisible(player)
    ? player.displayName
    : i18n.t(`cricket.unnamedPlayers.${player.visibility}`);
}

/** `bowlingStyle` is null for a player who does not bowl. */
export function formatBowlingStyle(bowlingStyle) {
  return i18n.t(`cricket.bowlingStyles.${bowlingStyle ?? 'none'}`);
}
