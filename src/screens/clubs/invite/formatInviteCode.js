/** "K7MP Q4XD" */
export function formatInviteCode(inviteCode) {
  return inviteCode.match(/.{1,4}/g).join(' ');
}
