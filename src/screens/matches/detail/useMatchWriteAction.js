import { useTranslation } from 'react-i18next';

import { useWriteAction } from '../../../hooks/useWriteAction';
import { api, MatchAction } from '../../../services/api';
import { formatDateTime } from '../../../utils/dates';
import { getMatchSides } from '../../../utils/matches';
import { getWriteArgs } from '../matchSelectors';

const { endpoints } = api;

const ACTION_OPTIONS = {
  [MatchAction.REMIND_SQUAD]: { endpoint: endpoints.remindSquad },
  [MatchAction.CANCEL]: { endpoint: endpoints.cancelMatch, hasDialog: true, isDestructive: true },
  [MatchAction.CLAIM_NO_SHOW]: { endpoint: endpoints.claimNoShow, hasDialog: true },
  [MatchAction.WITHDRAW_NO_SHOW_CLAIM]: { endpoint: endpoints.withdrawNoShowClaim },
  [MatchAction.ADMIT_NO_SHOW]: {
    endpoint: endpoints.admitNoShow,
    hasDialog: true,
    isDestructive: true,
  },
  [MatchAction.DENY_NO_SHOW]: { endpoint: endpoints.denyNoShow, hasDialog: true },
  [MatchAction.PROPOSE_CALL_OFF]: { endpoint: endpoints.proposeCallOff, hasDialog: true },
  [MatchAction.ACCEPT_PROPOSAL]: { endpoint: endpoints.acceptProposal, hasDialog: true },
  [MatchAction.DECLINE_PROPOSAL]: { endpoint: endpoints.declineProposal },
  [MatchAction.WITHDRAW_PROPOSAL]: { endpoint: endpoints.withdrawProposal },
};

/**
 * Returns `useWriteAction`'s result for a captain's `action`, with its `label` and bound arguments.
 * `textKey` selects the texts of an action that has several wordings.
 */
export function useMatchWriteAction(match, action, textKey = action) {
  const { t } = useTranslation();
  const { endpoint, hasDialog, isDestructive } = ACTION_OPTIONS[action];
  const { club, opponent } = getMatchSides(match, match.ownSide.clubId);
  const values = {
    club: club.name,
    opponent: opponent.name,
    cancellationDeadline: formatDateTime(match.freeCancellationEndsAt),
  };
  const writeAction = useWriteAction(endpoint, {
    confirmation: hasDialog && {
      title: t(`matches.actions.titles.${textKey}`, values),
      message: t(`matches.actions.messages.${textKey}`, values),
      confirmLabel: t(`matches.actions.confirmLabels.${textKey}`),
      cancelLabel: t('common.notNow'),
      isDestructive,
    },
    successMessage: t(`matches.actions.successes.${textKey}`, values),
  });

  return {
    ...writeAction,
    label: t(`matches.actions.labels.${action}`),
    isDestructive,
    run: () => writeAction.run({ ...getWriteArgs(match), proposalId: match.ownSide.proposal?.id }),
  };
}
