import { useCallback, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmationContext } from '../../hooks/useConfirmation';
import { ConfirmationDialog } from '../ui';

/** Hosts the dialog that `useConfirmation` opens. */
export function ConfirmationProvider({ children }) {
  const [request, setRequest] = useState(null);

  const requestConfirmation = useCallback(dialogProps => {
    Keyboard.dismiss();
    return new Promise(resolve => setRequest({ dialogProps, resolve }));
  }, []);

  // A request that a newer one replaces counts as cancelled, so that its caller does not stay busy.
  useEffect(() => () => request?.resolve(false), [request]);

  function closeDialog(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && (
        <ConfirmationDialog
          {...request.dialogProps}
          onConfirm={() => closeDialog(true)}
          onCancel={() => closeDialog(false)}
        />
      )}
    </ConfirmationContext>
  );
}
