/*
 * `text-size-adjust` on the body scales text as the phone's font size setting does. The DOM does
 * not show `allowFontScaling={false}`, so this lists its main uses: decorations and the tab bar.
 */
[aria-hidden='true'],
[role='tablist'] > * > [role='tab'] {
  text-size-adjust: 100%;
}

/* The status bar's clock and the home indicator mark the safe-area insets in each image. */
body::before,
body::after {
  position: fixed;
  z-index: 1;
  color: #8f9692;
  pointer-events: none;
}

body::before {
  content: '9:41';
  top: 0;
  left: 24px;
  font: 14px / env(safe-area-inset-top) 'Archivo-SemiBold';
  text-size-adjust: 100%;
}

body::after {
  content: '';
  right: 33%;
  bottom: 8px;
  left: 33%;
  border: 2px solid;
  border-radius: 2px;
}

/* A CSS transition changes no DOM node, so a capture would not wait for a photo's fade. */
img {
  transition: none !important;
}
