import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { API_URL } from '../config';
import { createRealtimeClient, listEventTags } from '../services/realtime';
import { selectResumptionCount } from '../store/resumptionsSlice';
import { selectToken } from '../store/sessionSlice';
import { markTagsStale } from '../store/staleTagsSlice';
import { useServices } from './useServices';

const REALTIME_URL = `${API_URL.replace(/^http/, 'ws')}/realtime`;

/** Keeps the user's socket open. Each event refreshes the affected queries and reaches `onEvent`. */
export function useRealtimeConnection(onEvent) {
  const dispatch = useDispatch();
  const token = useSelector(selectToken);
  const resumptionCount = useSelector(selectResumptionCount);
  const { WebSocket } = useServices();
  const forwardEvent = useEffectEvent(onEvent);

  // Each resumption replaces the socket, which can die unnoticed in the background or offline.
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
    return client.close;
  }, [dispatch, resumptionCount, token, WebSocket]);
}
