import { useSyncExternalStore } from 'react';

/** What a phone would show outside the app: its notifications and the last share sheet. */
export function DeviceOutput({ services: { localNotifications, share } }) {
  const notifications = useSyncExternalStore(
    localNotifications.subscribeToChanges,
    localNotifications.getDisplayedNotifications,
  );
  const lastShare = useSyncExternalStore(share.subscribeToChanges, share.getShares).at(-1);

  return (
    <>
      {notifications.length > 0 && (
        <section>
          <h2>Notifications</h2>
          {notifications.map(notification => (
            <button
              key={notification.id}
              onClick={() => localNotifications.pressNotification(notification)}
            >
              <strong>{notification.title}</strong>
              {notification.body}
            </button>
          ))}
        </section>
      )}
      {lastShare && (
        <section>
          <h2>Last share</h2>
          <p>{lastShare.message ?? lastShare.fileName}</p>
        </section>
      )}
    </>
  );
}
