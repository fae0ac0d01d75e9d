// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const API_SCHEMA_HASH = '4c87c38c4a83';
