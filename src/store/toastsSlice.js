import { createSlice, nanoid } from '@reduxjs/toolkit';

import { endSession } from './sessionSlice';

export const toastsSlice = createSlice({
  name: 'toasts',
  initialState: [],
  reducers: {
    enqueueToast: {
      prepare: ({ message, tone }) => ({ payload: { id: nanoid(), message, tone } }),
      // Only errors wait to be read: any other toast is out of date once the next one arrives.
      reducer: (toasts, { payload: newToast }) => [
        ...toasts.filter(({ tone, message }) => tone === 'error' && message !== newToast.message),
        newToast,
      ],
    },
    dismissToast: (toasts, { payload: id }) => toasts.filter(toast => toast.id !== id),
  },
  extraReducers: builder => builder.addCase(endSession, () => []),
  selectors: {
    selectCurrentToast: toasts => toasts[0],
  },
});

export const { enqueueToast, dismissToast } = toastsSlice.actions;
export const { selectCurrentToast } = toastsSlice.selectors;
