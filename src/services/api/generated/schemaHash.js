// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const API_SCHEMA_HASH = 'b2fba8d4c22c';
