// The app reads its size from the window, so a wide window loads this page again in a phone-sized
// frame and puts the control panel beside it.
const MIN_DESKTOP_WIDTH = 800;

const { mountPage } =
  window.innerWidth >= MIN_DESKTOP_WIDTH
    ? await import('./desktopPage')
    : await import('./appPage');

mountPage(document.getElementById('root'));
