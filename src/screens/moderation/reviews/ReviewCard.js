import { useTranslation } from 'react-i18next';

import { ButtonRow, StatusBadge } from '../../../components/ui';
import { ReviewAction, RulingType } from '../../../services/api';
import { joinDetails } from '../../../utils/formatters';
import { ModerationCard } from '../ModerationCard';
import { RulingButton } from '../RulingButton';
import { RulingControls } from '../RulingControls';
import { formatContentReference } from '../titles';
import { ReportComments } from './ReportComments';
import { ReportedContentCard } from './ReportedContentCard';
import { SuspendButton } from './SuspendButton';

/** @param {{ review: import('../../../services/api/generated/types').ReviewItem }} props */
export function ReviewCard({ review }) {
  const { t } = useTranslation();
  const { content, allowedActions } = review;
  const args = { targetId: content.targetId, name: formatContentReference(t, content) };

  return (
    <ModerationCard badges={<ReviewBadges review={review} />} createdAt={review.createdAt}>
      <ReportedContentCard content={content} />
      <ReportComments reports={review.reports} />
      <RulingControls canRule={allowedActions.length > 0}>
        <ButtonRow>
          <RulingButton type={RulingType.DISMISS} args={args} variant="outline" />
          <RulingButton type={RulingType.HIDE} args={args} variant="tonal" />
          {allowedActions.includes(ReviewAction.SUSPEND) && <SuspendButton content={content} />}
        </ButtonRow>
      </RulingControls>
    </ModerationCard>
  );
}

function ReviewBadges({ review }) {
  const { t } = useTranslation();
  const summary = joinDetails(
    t(`safety.report.reasons.${review.reason}`),
    t('moderation.reviews.reportCount', { count: review.reports.length }),
  );

  return (
    <>
      <StatusBadge tone="error" label={summary} />
      {review.isAutoHidden && (
        <StatusBadge
          tone="warning"
          icon="eye-off-outline"
          label={t('moderation.reviews.autoHidden')}
        />
      )}
    </>
  );
}
