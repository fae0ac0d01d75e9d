import { Routes } from '../../navigation/routes';
import { NotificationSubject, NotificationType } from '../api';

const ROUTES_BY_SUBJECT = {
  [NotificationSubject.USER]: { name: Routes.PLAYER_PROFILE, idParam: 'playerId' },
  [NotificationSubject.CLUB]: { name: Routes.CLUB_DETAIL, idParam: 'clubId' },
  [NotificationSubject.CHALLENGE]: { name: Routes.CHALLENGE_DETAIL, idParam: 'challengeId' },
  [NotificationSubject.MATCH]: { name: Routes.MATCH_DETAIL, idParam: 'matchId' },
};

/** Returns the `{ name, params }` that a notification opens. */
export function getNotificationRoute({ type, subject, refId }) {
  if (type === NotificationType.CLUB_REQUEST_RECEIVED) {
    return { name: Routes.CLUB_MEMBERS, params: { clubId: refId } };
  }
  const { name, idParam } = ROUTES_BY_SUBJECT[subject];
  return { name, params: { [idParam]: refId } };
}
