export { api, getEndpointTag } from './api';
export { ALL_TAGS, listInvalidatedTags } from './cacheTags';
export { createUploadBody } from './createUploadBody';
export { getErrorMessage, getFieldErrorMessage } from './errorMessages';
export { ClientErrorCode, HttpStatus, isUnavailableError } from './errors';
export * from './generated/endpoints';
export * from './generated/enums';
export { limits } from './generated/limits';
export { API_SCHEMA_HASH } from './generated/schemaHash';
