import { API_URL } from '../config';

export const TERMS_URL = `${API_URL}/terms`;
export const PRIVACY_URL = `${API_URL}/privacy`;
export const CREDITS_URL = `${API_URL}/credits`;
export const CONTACT_URL = `${API_URL}/contact`;

export function buildClubLink(clubId) {
  return `${API_URL}/c/${clubId}`;
}

export function buildChallengeLink(challengeId) {
  return `${API_URL}/ch/${challengeId}`;
}

export function buildMatchLink(matchId) {
  return `${API_URL}/m/${matchId}`;
}

export function buildInviteLink(inviteCode) {
  return `${API_URL}/join/${inviteCode}`;
}
