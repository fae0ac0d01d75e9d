// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const API_SCHEMA_HASH = '53e0e41e8845';
