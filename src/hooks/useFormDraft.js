import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { removeDraft, saveDraft, selectDraft } from '../store/draftsSlice';

/** Restores the values stored under `draftKey` into `form`, and stores each later change. */
export function useFormDraft({ getValues, reset, subscribe }, draftKey) {
  const store = useStore();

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
        store.dispatch(
          json === initialJson ? removeDraft(draftKey) : saveDraft({ draftKey, json }),
        );
      },
    });
  }, [draftKey, getValues, reset, store, subscribe]);

  return {
    getDraft: () => selectDraft(store.getState(), draftKey),
    discardDraft: () => store.dispatch(removeDraft(draftKey)),
  };
}
