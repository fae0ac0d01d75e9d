import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'react-redux';

import { removeDraft, saveDraft, selectDraft } from '../store/draftsSlice';

/**
 * Restores the values stored under `draftKey` into `form`, and stores each later change with
 * `idempotencyKey`. Returns `discardDraft()`.
 */
export function useFormDraft({ getValues, reset, subscribe }, { draftKey, idempotencyKey }) {
  const store = useStore();
  const createSaveAction = useEffectEvent(json => saveDraft({ draftKey, json, idempotencyKey }));

  useEffect(() => {
    if (!draftKey) {
      return undefined;
    }

    const initialJson = JSON.stringify(getValues());
    const draft = selectDraft(store.getState(), draftKey);
    if (draft) {
      reset({ ...getValues(), ...JSON.parse(draft.json) }, { keepDefaultValues: true });
    }

    return subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        const json = JSON.stringify(values);
        store.dispatch(json === initialJson ? removeDraft(draftKey) : createSaveAction(json));
      },
    });
  }, [draftKey, getValues, reset, store, subscribe]);

  // The key can change while the values do not.
  useEffect(() => {
    const draft = selectDraft(store.getState(), draftKey);
    if (draft) {
      store.dispatch(saveDraft({ ...draft, draftKey, idempotencyKey }));
    }
  }, [draftKey, idempotencyKey, store]);

  return () => store.dispatch(removeDraft(draftKey));
}
