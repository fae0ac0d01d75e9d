import { useTranslation } from 'react-i18next';

import { ClubVenueField } from '../../components/ClubVenueField';
import { FormField, FormPlaceholder, SubmitButton } from '../../components/form';
import { StartTimeField } from '../../components/StartTimeField';
import { Banner, FormLayout, InlineNote, NavigationHeader } from '../../components/ui';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { MatchAction, useProposeRescheduleMutation } from '../../services/api';
import { formatDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/formatters';
import { START_TIME_RULES } from '../../utils/startTimes';
import { buildVenueRequest, buildVenueValue } from '../../utils/terms';
import { FormUnavailableView } from './FormUnavailableView';
import { formatProposal } from './matchFormatters';
import { MatchLoader } from './MatchLoader';
import { getOpponent, getWriteArgs, isActionAllowed } from './matchSelectors';
import { useOpenUpdatedMatch } from './useOpenUpdatedMatch';

export function RescheduleMatchScreen({ route }) {
  return (
    <MatchLoader
      matchId={route.params.matchId}
      fallbackHeader={<RescheduleHeader />}
      placeholder={<FormPlaceholder />}
    >
      {match =>
        isActionAllowed(match, MatchAction.PROPOSE_RESCHEDULE) ? (
          <RescheduleForm match={match} />
        ) : (
          <RescheduleUnavailableView match={match} />
        )
      }
    </MatchLoader>
  );
}

// The proposal is the viewer's own when the server saved this form but its response was lost.
function RescheduleUnavailableView({ match }) {
  const { t } = useTranslation();
  const texts = match.ownSide?.proposal
    ? formatProposal(match)
    : {
        title: t('matches.reschedule.unavailableTitle'),
        message: t('matches.reschedule.unavailableMessage'),
      };

  return <FormUnavailableView matchId={match.id} {...texts} />;
}

function RescheduleHeader() {
  const { t } = useTranslation();

  return <NavigationHeader title={t('matches.reschedule.title')} variant="close" />;
}

function useRescheduleForm(match) {
  const { t } = useTranslation();
  const openUpdatedMatch = useOpenUpdatedMatch();
  const [proposeReschedule] = useProposeRescheduleMutation();

  return useSubmitForm({
    defaultValues: { startAt: match.startAt, venue: buildVenueValue(match) },
    draftKey: `rescheduleMatch:${match.id}`,
    onSubmit: ({ startAt, venue }) =>
      proposeReschedule({
        ...getWriteArgs(match),
        body: { startAt, ...buildVenueRequest(venue) },
      }).unwrap(),
    onSuccess: openUpdatedMatch,
    successMessage: t('common.requestSent'),
  });
}

function RescheduleForm({ match }) {
  const { t } = useTranslation();
  const form = useRescheduleForm(match);
  // A change of venue alone is valid however close the start is.
  const startTimeRules = {
    validate: startAt =>
      Date.parse(startAt) === Date.parse(match.startAt) || START_TIME_RULES.validate(startAt),
  };

  return (
    <FormLayout
      header={<RescheduleHeader />}
      footer={<SubmitButton form={form} label={t('matches.reschedule.submit')} />}
    >
      <Banner
        icon="calendar-clock"
        title={t('matches.reschedule.current')}
        message={joinDetails(formatDateTime(match.startAt), match.venueName)}
      />
      <FormField
        as={StartTimeField}
        control={form.control}
        name="startAt"
        proposedStartAt={match.startAt}
        rules={startTimeRules}
      />
      <ClubVenueField control={form.control} clubId={match.ownSide.clubId} />
      <InlineNote icon="information-outline">
        {t('matches.reschedule.hint', { opponent: getOpponent(match).name })}
      </InlineNote>
    </FormLayout>
  );
}
