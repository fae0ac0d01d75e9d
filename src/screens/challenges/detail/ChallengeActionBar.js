import { useTranslation } from 'react-i18next';

import { RestrictionNote } from '../../../components/form';
import { ActionBar, ButtonRow } from '../../../components/ui';
import { useWriteRestriction } from '../../../hooks/useWriteRestriction';
import { ChallengeAction } from '../../../services/api';
import { ClubSwitcher } from '../ClubSwitcher';
import { AcceptButton } from './AcceptButton';
import { CancelButton, CounterButton, DeclineButton, ShareButton } from './actionButtons';
import { NextStepButton } from './NextStepButton';
import { isChallengeShareable } from './useChallengeSharing';

// In display order.
const ACTION_BUTTONS = [
  [ChallengeAction.CANCEL, CancelButton],
  [ChallengeAction.DECLINE, DeclineButton],
  [ChallengeAction.COUNTER, CounterButton],
  [ChallengeAction.ACCEPT, AcceptButton],
];

/** The actions that the server allows for `actingClub`, which is one of `clubs`. */
export function ChallengeActionBar({ challenge, actingClub, isSender, clubs, onClubChange }) {
  const { t } = useTranslation();
  const restriction = useWriteRestriction();
  const buttons = ACTION_BUTTONS.filter(([action]) => actingClub?.allowedActions.includes(action));

  if (buttons.length === 0) {
    return (
      <ActionBar>
        <NextStepButton challenge={challenge} isSender={isSender} />
      </ActionBar>
    );
  }

  return (
    <ActionBar>
      {clubs.length > 1 && (
        <ClubSwitcher
          label={t('challenges.detail.answeringFor')}
          clubs={clubs}
          selectedClub={actingClub.club}
          onChange={onClubChange}
        />
      )}
      <ButtonRow>
        {buttons.map(([action, ActionButton]) => (
          <ActionButton key={action} challenge={challenge} actingClub={actingClub} />
        ))}
        {isSender && isChallengeShareable(challenge) && <ShareButton challenge={challenge} />}
      </ButtonRow>
      <RestrictionNote restriction={restriction} />
    </ActionBar>
  );
}
