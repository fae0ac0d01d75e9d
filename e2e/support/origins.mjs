// These differ from the ports of `npm run dev`, so that both can run at once.
export const { E2E_API_PORT = '8190', E2E_PREVIEW_PORT = '8191' } = process.env;

export const API_ORIGIN = `http://127.0.0.1:${E2E_API_PORT}`;
export const PREVIEW_ORIGIN = `http://127.0.0.1:${E2E_PREVIEW_PORT}`;
