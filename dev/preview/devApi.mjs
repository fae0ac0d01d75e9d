async function fetchJson(url, body) {
  const headers = { 'Content-Type': 'application/json' };
  const response = await fetch(
    url,
    body && { method: 'POST', headers, body: JSON.stringify(body) },
  );
  if (!response.ok) {
    throw new Error(`${url} answered ${response.status}: ${await response.text()}`);
  }
  return response.json();
}

export async function listTestLogins(origin) {
  const { items } = await fetchJson(`${origin}/dev/logins`);
  return items;
}

/** Returns the last `{ phone, code }` that the fake SMS gateway received, optionally for `phone`. */
export function getLastSms(origin, phone) {
  return fetchJson(`${origin}/dev/sms?${new URLSearchParams(phone && { phone })}`);
}

/** Signs in through the real routes, so their limits on codes apply. Returns `{ token, user }`. */
async function signIn(origin, phone) {
  await fetchJson(`${origin}/auth/request-code`, { phone });
  const { code } = await getLastSms(origin, phone);
  return fetchJson(`${origin}/auth/verify`, { phone, code });
}

/** Reuses `token` while the server accepts it, since a phone gets only five codes an hour. */
export async function resumeSession(origin, { phone, token }) {
  const response = await fetch(`${origin}/me`, { headers: { Authorization: `Bearer ${token}` } });
  return response.ok ? { token, user: await response.json() } : signIn(origin, phone);
}
