export { listEventTags } from './eventTags';
export { createRealtimeClient } from './realtimeClient';
export { createTagBatcher } from './tagBatcher';
