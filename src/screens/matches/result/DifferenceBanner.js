import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui';
import { joinDetails } from '../../../utils/formatters';
import { formatScoreline } from '../../../utils/matches';
import { formatOutcome } from '../matchFormatters';
import { buildResultValues } from './resultValues';

/** Warns that `form` differs from the opponent's `submission`, and offers to copy it. */
export function DifferenceBanner({ match, submission, form }) {
  const { t } = useTranslation();
  const result = joinDetails(
    formatScoreline({ ...match, result: submission }, match.homeClub.id),
    formatOutcome(match, submission),
  );

  function copySubmission() {
    for (const [name, value] of Object.entries(buildResultValues(submission))) {
      form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <Banner
      tone="warning"
      title={t('matches.result.difference.title')}
      message={t('matches.result.difference.message', { result })}
      actionLabel={t('matches.result.difference.copy')}
      onAction={copySubmission}
    />
  );
}
