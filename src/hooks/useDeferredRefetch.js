import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { deferTag, resumeTag } from '../store/staleTagsSlice';

/** Postpones the refetches under the cache tag `tag` until this screen is focused again. */
export function useDeferredRefetch(tag) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) {
      return undefined;
    }
    dispatch(deferTag(tag));
    return () => dispatch(resumeTag(tag));
  }, [dispatch, isFocused, tag]);
}
