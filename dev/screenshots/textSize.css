/*
 * `text-size-adjust` on the body scales text as the phone's font size setting does. The DOM does
 * not show `allowFontScaling={false}`, so this lists its main uses: decorations and the tab bar.
 */
[aria-hidden='true'],
[role='tablist'] > * > [role='tab'] {
  text-size-adjust: 100%;
}
