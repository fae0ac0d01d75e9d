import { createEmitter } from './createEmitter';

export function createFakeLinks({ initialUrl = null } = {}) {
  const urlEmitter = createEmitter();
  const openedUrls = [];
  let hasOpenedSettings = false;

  return {
    async openUrl(url) {
      openedUrls.push(url);
    },
    async openSettings() {
      hasOpenedSettings = true;
    },
    getInitialUrl: async () => initialUrl,
    subscribeToUrls: urlEmitter.subscribe,

    receiveUrl: urlEmitter.emit,
    getOpenedUrls: () => openedUrls,
    hasOpenedSettings: () => hasOpenedSettings,
  };
}
