export function isClubFull(club) {
  return club.members.length >= club.maxMemberCount;
}
