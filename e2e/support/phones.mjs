// An Android phone with three-button navigation, and an iPhone with a notch.
export const SMALL_PHONE = {
  viewport: { width: 360, height: 640 },
  insets: { top: 24, bottom: 48 },
};
export const MEDIUM_PHONE = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
};
