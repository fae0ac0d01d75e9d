import {
  CreateClubButton,
  InvitePlayersButton,
  PostChallengeButton,
} from '../../components/CreateButtons';
import { useCaptainedClubs } from '../../hooks/useCaptainedClubs';
import { DiscoverSegment } from '../../navigation/routes';

/** The way to add the first item to an empty `segment`. Remaining props go to `Button`. */
export function NextStepButton({ segment, ...buttonProps }) {
  const [captainedClub] = useCaptainedClubs();

  if (!captainedClub || segment === DiscoverSegment.CLUBS) {
    return <CreateClubButton {...buttonProps} />;
  }
  if (segment === DiscoverSegment.PLAYERS) {
    return <InvitePlayersButton clubId={captainedClub.id} {...buttonProps} />;
  }
  return <PostChallengeButton {...buttonProps} />;
}
