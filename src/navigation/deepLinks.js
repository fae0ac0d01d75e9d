import { getStateFromPath } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { API_URL, APP_URL_SCHEME } from '../config';
import { useServices } from '../hooks/useServices';
import { clearPendingRoute, selectPendingRoute, setPendingRoute } from '../store/pendingRouteSlice';
import { Routes } from './routes';

const URL_PREFIXES = [APP_URL_SCHEME, `${API_URL}/`];

const PATH_CONFIG = {
  screens: {
    [Routes.CLUB_DETAIL]: 'c/:clubId',
    [Routes.CHALLENGE_DETAIL]: 'ch/:challengeId',
    [Routes.MATCH_DETAIL]: 'm/:matchId',
    [Routes.JOIN_CLUB]: 'join/:code',
  },
};

/** Returns the `{ name, params }` that `url` opens, or null when it is not a link of the app. */
export function getRouteFromUrl(url) {
  const prefix = URL_PREFIXES.find(candidate => url?.startsWith(candidate));
  if (!prefix) {
    return null;
  }
  // Ids and codes hold no other characters, and a query string would become route params.
  const [path] = url.slice(prefix.length).split(/[^\w/-]/);
  const route = getStateFromPath(path, PATH_CONFIG)?.routes[0];
  return route ? { name: route.name, params: route.params } : null;
}

/** Stores the route of the launch link and of each later link, whether or not a user is signed in. */
export function useLinkListener() {
  const dispatch = useDispatch();
  const { links } = useServices();

  useEffect(() => {
    function handleUrl(url) {
      const route = getRouteFromUrl(url);
      if (route) {
        dispatch(setPendingRoute(route));
      }
    }

    links.getInitialUrl().then(handleUrl);
    return links.subscribeToUrls(handleUrl);
  }, [dispatch, links]);
}

/** Pushes the stored route onto the stack that `navigation` belongs to. */
export function usePendingRoute(navigation) {
  const dispatch = useDispatch();
  const route = useSelector(selectPendingRoute);

  useEffect(() => {
    if (route) {
      dispatch(clearPendingRoute());
      navigation.push(route.name, route.params);
    }
  }, [dispatch, navigation, route]);
}
