import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createEmitter } from '../fakes/createEmitter';

const appStateEmitter = createEmitter();

beforeEach(() => {
  AppState.addEventListener.mockImplementation((eventType, listener) => ({
    remove: appStateEmitter.subscribe(listener),
  }));
});

export function enterForeground() {
  return act(() => appStateEmitter.emit('active'));
}
