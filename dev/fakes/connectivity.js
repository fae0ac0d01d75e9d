import { createEmitter } from './createEmitter';

export function createFakeConnectivity() {
  const emitter = createEmitter();
  let isOnline = true;

  return {
    subscribe(listener) {
      listener(isOnline);
      return emitter.subscribe(listener);
    },

    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      emitter.emit(isOnline);
    },
  };
}
