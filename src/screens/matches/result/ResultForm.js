import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField, SubmitButton } from '../../../components/form';
import { Banner, FormLayout, InlineNote, NavigationHeader } from '../../../components/ui';
import { findOpponentSubmission, getOpponent, getResultFormMode } from '../matchSelectors';
import { AttendanceField } from './AttendanceField';
import { DifferenceBanner } from './DifferenceBanner';
import { OpponentResultCard } from './OpponentResultCard';
import { RatingField } from './RatingField';
import { isSameResult } from './resultValues';
import { ScoreFields } from './ScoreFields';
import { useResultForm } from './useResultForm';
import { WinnerField } from './WinnerField';

export function ResultForm({ match }) {
  const { t } = useTranslation();
  const form = useResultForm(match);
  const values = useWatch({ control: form.control });
  const opponentSubmission = findOpponentSubmission(match);
  const isAgreed = opponentSubmission !== undefined && isSameResult(values, opponentSubmission);
  const mode = getResultFormMode(match);

  return (
    <FormLayout
      header={<NavigationHeader title={t(`matches.result.modes.${mode}`)} variant="close" />}
      footer={
        <SubmitButton
          form={form}
          label={isAgreed ? t('matches.result.modes.confirm') : t('matches.result.modes.submit')}
          retryMessage={t('matches.result.failed')}
        />
      }
    >
      {mode === 'correct' && (
        <Banner icon="check-circle-outline" message={t('matches.result.alreadySent')} />
      )}
      {match.ownSide.noShowClaim && <NoShowClaimWarning ownSide={match.ownSide} />}
      <ResultFields match={match} form={form} isAgreed={isAgreed} />
      <FormField
        as={AttendanceField}
        control={form.control}
        name="attendedUserIds"
        squad={match.ownSide.squad}
      />
      <FormField
        as={RatingField}
        control={form.control}
        name="opponentSportsmanship"
        label={t('matches.rating.label', { opponent: getOpponent(match).name })}
        rules={{ required: t('matches.rating.required') }}
      />
      <InlineNote icon="information-outline">
        {isAgreed ? t('matches.result.finalHint') : t('matches.resultStatus.messages.pending')}
      </InlineNote>
    </FormLayout>
  );
}

function NoShowClaimWarning({ ownSide: { noShowClaim, clubId } }) {
  const { t } = useTranslation();
  const message =
    noShowClaim.clubId === clubId
      ? t('matches.result.withdrawsClaim')
      : t('matches.result.deniesClaim');

  return <Banner tone="warning" message={message} />;
}

/** Shows the opponent's result while the captain agrees with it, and the editable fields otherwise. */
function ResultFields({ match, form, isAgreed }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(!isAgreed);
  const submission = findOpponentSubmission(match);

  if (isAgreed && !isEditing) {
    return (
      <OpponentResultCard match={match} submission={submission} onEdit={() => setIsEditing(true)} />
    );
  }

  return (
    <>
      <ScoreFields match={match} form={form} />
      <FormField
        as={WinnerField}
        control={form.control}
        name="winner"
        match={match}
        rules={{ required: t('matches.result.winnerRequired') }}
      />
      {submission && !isAgreed && (
        <DifferenceBanner match={match} submission={submission} form={form} />
      )}
    </>
  );
}
