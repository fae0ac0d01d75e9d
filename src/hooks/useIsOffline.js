import { useSelector } from 'react-redux';

import { selectIsOffline } from '../store/connectivitySlice';

export function useIsOffline() {
  return useSelector(selectIsOffline);
}
