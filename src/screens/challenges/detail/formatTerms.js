import { i18n } from '../../../locales';
import { formatDateTime } from '../../../utils/dates';
import { formatEntryFee } from '../../../utils/formatters';

/** Returns the text of each term that a counter can change. */
export function formatTerms({ startAt, overs, venueName, entryFeeInr }) {
  return {
    time: formatDateTime(startAt),
    overs: i18n.t('cricket.overCount', { count: overs }),
    venue: venueName,
    fee: formatEntryFee(entryFeeInr),
  };
}
