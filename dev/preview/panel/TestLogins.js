import { useState } from 'react';

import { storeSession } from '../../fakes/storeSession';
import { browserStorages } from '../browserStorages';
import { listTestLogins, resumeSession } from '../devApi.mjs';
import { usePolling } from './usePolling';

async function switchAccount(phone) {
  const { localStorage, location, sessionStorage } = window;
  const session = await resumeSession(location.origin, {
    phone,
    token: sessionStorage.getItem(phone),
  });
  sessionStorage.setItem(phone, session.token);
  localStorage.clear();
  await storeSession(browserStorages, session);
  location.reload();
}

export function TestLogins() {
  const logins = usePolling(listTestLogins);
  const [error, setError] = useState(null);

  return (
    <section>
      <h2>Test logins</h2>
      {!logins && <p>Waiting for the API…</p>}
      {logins?.map(({ phone, displayName, description }) => (
        <button key={phone} onClick={() => switchAccount(phone).catch(setError)}>
          <strong>{displayName}</strong>
          {description} · {phone}
        </button>
      ))}
      {error && <p role="alert">{error.message}</p>}
    </section>
  );
}
