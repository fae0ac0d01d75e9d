import { useTranslation } from 'react-i18next';

import { InlineNote } from '../../../../components/ui';
import { formatDateTime } from '../../../../utils/dates';

export function DisputeDeadlineNote({ match }) {
  const { t } = useTranslation();

  return (
    <InlineNote icon="clock-outline">
      {t('matches.resultStatus.disputeDeadline', {
        deadline: formatDateTime(match.nextTransitionAt),
      })}
    </InlineNote>
  );
}
