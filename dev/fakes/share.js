import { createEmitter } from './createEmitter';

export function createFakeShare() {
  const changeEmitter = createEmitter();
  let shares = [];

  async function recordShare(share) {
    shares = [...shares, share];
    changeEmitter.emit();
  }

  return {
    shareText: message => recordShare({ type: 'text', message }),
    shareViewImage: (viewRef, message) => recordShare({ type: 'image', message }),
    shareJsonFile: (fileName, data) => recordShare({ type: 'json', fileName, data }),

    getShares: () => shares,
    subscribeToChanges: changeEmitter.subscribe,
  };
}
