import packageJson from '../../package.json';

export const APP_VERSION = packageJson.version;

/** Inlined at build time. A release build requires an https address. */
export const API_URL = process.env.TAPPA_API_URL ?? 'http://localhost:8000';
export const MAPBOX_TOKEN = process.env.TAPPA_MAPBOX_TOKEN;

export const APP_URL_SCHEME = 'tappa://';
export const REQUEST_TIMEOUT_MS = 15_000;
