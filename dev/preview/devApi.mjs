const NO_CONTENT_STATUS = 204;

export async function fetchJson(url, { method, token, body } = {}) {
  const response = await fetch(url, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${url} answered ${response.status}: ${await response.text()}`);
  }
  return response.status === NO_CONTENT_STATUS ? null : response.json();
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
export async function signIn(origin, phone) {
  await fetchJson(`${origin}/auth/request-code`, { method: 'POST', body: { phone } });
  const { code } = await getLastSms(origin, phone);
  return fetchJson(`${origin}/auth/verify`, { method: 'POST', body: { phone, code } });
}

/** Reuses `token` while the server accepts it, since a phone gets only five codes an hour. */
export async function resumeSession(origin, { phone, token }) {
  const response = await fetch(`${origin}/me`, { headers: { Authorization: `Bearer ${token}` } });
  return response.ok ? { token, user: await response.json() } : signIn(origin, phone);
}
