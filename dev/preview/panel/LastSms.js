import { getLastSms } from '../devApi.mjs';
import { usePolling } from './usePolling';

export function LastSms() {
  const sms = usePolling(getLastSms);

  return (
    <section>
      <h2>Last SMS code</h2>
      {sms && <output>{sms.code}</output>}
      <p>{sms ? `Sent to ${sms.phone}` : 'Enter any Indian mobile number in the app.'}</p>
    </section>
  );
}
