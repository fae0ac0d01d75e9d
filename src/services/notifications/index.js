export { buildLiveNotification, buildScheduledNotification } from './localNotificationContent';
export { getNotificationRoute } from './notificationRoutes';
export { buildTextSegments } from './notificationText';
