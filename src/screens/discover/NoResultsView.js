import { CreateClubButton, PostChallengeButton } from '../../components/CreateButtons';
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
      {isAreaEmpty && <NextStepButton segment={search.segment} />}
    </EmptyView>
  );
}

function NextStepButton({ segment }) {
  const isCaptain = useCaptainedClubs().length > 0;

  if (!isCaptain) {
    return <CreateClubButton variant="tonal" />;
  }
  return segment === DiscoverSegment.CHALLENGES ? <PostChallengeButton variant="tonal" /> : null;
}
