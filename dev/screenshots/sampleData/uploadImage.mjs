import { openAsBlob } from 'node:fs';
import path from 'node:path';

import { API_ORIGIN } from '../../../e2e/support/origins.mjs';

/** Sends the image `fileName` of this directory to the PUT route at `pathname`. */
export async function uploadImage(pathname, { token, fileName }) {
  const body = new FormData();
  body.append('file', await openAsBlob(path.join(import.meta.dirname, fileName)));
  const headers = { Authorization: `Bearer ${token}` };
  const response = await fetch(`${API_ORIGIN}${pathname}`, { method: 'PUT', headers, body });
  if (!response.ok) {
    throw new Error(`PUT ${pathname} answered ${response.status}`);
  }
}
