export { listEventTags } from './eventTags';
export { createRealtimeClient } from './realtimeClient';
