import {
  CreateClubButton,
  InvitePlayersButton,
  PostChallengeButton,
} from '../../components/CreateButtons';
import { Button, EmptyView } from '../../components/ui';
import { useCaptainedClubs } from '../../hooks/useCaptainedClubs';
import { DiscoverSegment } from '../../navigation/routes';
import { useNoResultsContent } from './useNoResultsContent';

export function NoResultsView({ search }) {
  const { title, message, actions, isAreaEmpty } = useNoResultsContent(search);

  return (
    <EmptyView illustration="search" title={title} message={message}>
      {actions.map((action, index) => (
        <Button key={action.label} variant={index === 0 ? 'primary' : 'tonal'} {...action} />
      ))}
      {isAreaEmpty && (
        <NextStepButton
          segment={search.segment}
          variant={actions.length === 0 ? 'primary' : 'tonal'}
        />
      )}
    </EmptyView>
  );
}

function NextStepButton({ segment, variant }) {
  const [captainedClub] = useCaptainedClubs();

  if (!captainedClub || segment === DiscoverSegment.CLUBS) {
    return <CreateClubButton variant={variant} />;
  }
  if (segment === DiscoverSegment.PLAYERS) {
    return <InvitePlayersButton clubId={captainedClub.id} variant={variant} />;
  }
  return <PostChallengeButton variant={variant} />;
}
