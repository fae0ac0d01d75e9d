import { useDispatch, useSelector } from 'react-redux';

import { dismissToast, selectCurrentToast } from '../../store/toastsSlice';
import { ToastSnackbar } from '../ui';

export function ToastOutlet() {
  const dispatch = useDispatch();
  const toast = useSelector(selectCurrentToast);

  if (!toast) {
    return null;
  }

  return (
    <ToastSnackbar
      key={toast.id}
      message={toast.message}
      tone={toast.tone}
      onDismiss={() => dispatch(dismissToast(toast.id))}
    />
  );
}
