import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { API_URL } from '../config';
import { createRealtimeClient, listEventTags } from '../services/realtime';
import { selectToken } from '../store/sessionSlice';
import { markTagsStale } from '../store/staleTagsSlice';
import { subscribeToForeground } from '../utils/subscribeToForeground';
import { useServices } from './useServices';

const REALTIME_URL = `${API_URL.replace(/^http/, 'ws')}/realtime`;

// A socket can die unnoticed while the app is in the background or the device is offline.
function subscribeToResumption(connectivity, onResume) {
  let wasOnline = true;
  const unsubscribeFromConnectivity = connectivity.subscribe(isOnline => {
    if (isOnline && !wasOnline) {
      onResume();
    }
    wasOnline = isOnline;
  });
  const unsubscribeFromForeground = subscribeToForeground(onResume);

  return () => {
    unsubscribeFromConnectivity();
    unsubscribeFromForeground();
  };
}

/** Keeps the user's socket open. Each event refreshes the affected queries and reaches `onEvent`. */
export function useRealtimeConnection(onEvent) {
  const dispatch = useDispatch();
  const token = useSelector(selectToken);
  const { WebSocket, connectivity } = useServices();
  const forwardEvent = useEffectEvent(onEvent);

  useEffect(() => {
    const client = createRealtimeClient({
      url: REALTIME_URL,
      WebSocket,
      token,
      onEvent(event) {
        dispatch(markTagsStale(listEventTags(event)));
        forwardEvent(event);
      },
      // The refetch receives a 401, which ends the session.
      onTokenRejected: () => dispatch(markTagsStale(['me'])),
    });
    const unsubscribeFromResumption = subscribeToResumption(connectivity, client.reconnect);

    return () => {
      unsubscribeFromResumption();
      client.close();
    };
  }, [connectivity, dispatch, token, WebSocket]);
}
