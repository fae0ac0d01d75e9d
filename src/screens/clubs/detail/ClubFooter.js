import { RestrictionNote } from '../../../components/form';
import { ButtonRow } from '../../../components/ui';
import { useWriteRestriction } from '../../../hooks/useWriteRestriction';
import { ClubAction } from '../../../services/api';
import {
  DirectedChallengeButton,
  InvitePlayersButton,
  OpenChallengeButton,
} from './CaptainButtons';
import {
  AcceptInviteButton,
  DeclineInviteButton,
  RequestToJoinButton,
  WithdrawRequestButton,
} from './MembershipButtons';

// The last button that a viewer is allowed is the primary one.
const FOOTER_BUTTONS = [
  { key: 'request', action: ClubAction.REQUEST_TO_JOIN, Component: RequestToJoinButton },
  { key: 'withdraw', action: ClubAction.WITHDRAW_REQUEST, Component: WithdrawRequestButton },
  { key: 'challenge', action: ClubAction.CHALLENGE, Component: DirectedChallengeButton },
  { key: 'decline', action: ClubAction.ANSWER_INVITE, Component: DeclineInviteButton },
  { key: 'accept', action: ClubAction.ANSWER_INVITE, Component: AcceptInviteButton },
  { key: 'invite', action: ClubAction.INVITE, Component: InvitePlayersButton },
  { key: 'post', action: ClubAction.POST_CHALLENGE, Component: OpenChallengeButton },
];

function listFooterButtons(club) {
  return FOOTER_BUTTONS.filter(({ action }) => club.allowedActions.includes(action));
}

export function hasFooterButtons(club) {
  return listFooterButtons(club).length > 0;
}

export function ClubFooter({ club }) {
  const restriction = useWriteRestriction();
  const buttons = listFooterButtons(club);

  return (
    <>
      <ButtonRow>
        {buttons.map(({ key, Component }, index) => (
          <Component
            key={key}
            club={club}
            variant={index === buttons.length - 1 ? 'primary' : 'tonal'}
            disabled={restriction !== null}
          />
        ))}
      </ButtonRow>
      <RestrictionNote restriction={restriction} />
    </>
  );
}
