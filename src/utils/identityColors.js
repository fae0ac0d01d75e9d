import { avatarColors, clubColors } from '../theme';

function selectById(palette, id) {
  const checksum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return palette[checksum % palette.length];
}

export function getClubColor(clubId) {
  return selectById(clubColors, clubId);
}

/** @returns {{ background: string, foreground: string }} */
export function getAvatarColors(playerId) {
  return selectById(avatarColors, playerId);
}
