export { createTestStore } from './createTestStore';
export * from './factories';
export { createErrorResponse, createNetworkError, delayForever, mockRoute } from './mockServer';
export { getCurrentRoute, renderScreen } from './renderScreen';
