// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const API_SCHEMA_HASH = '12e507b64bf2';
