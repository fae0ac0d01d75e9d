export { enterForeground } from './appState';
export { findButton, getButton, pressButtons } from './buttons';
export * from './factories';
export { createErrorResponse, createNetworkError, delayForever, mockRoute } from './mockServer';
export { getCurrentRoute, renderScreen } from './renderScreen';
export { waitForStoredText } from './waitForStoredText';
