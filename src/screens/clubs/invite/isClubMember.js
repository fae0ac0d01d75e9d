export function isClubMember(club, player) {
  return club.members.some(member => member.player.id === player.id);
}
