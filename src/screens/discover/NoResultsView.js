import { CreateClubButton, PostChallengeButton } from '../../components/CreateButtons';
import { Button, EmptyView } from '../../components/ui';
import { useCaptainedClubs } from '../../hooks/useCaptainedClubs';
import { DiscoverSegment } from './segments';
import { useNoResultsAdvice } from './useNoResultsAdvice';

export function NoResultsView({ search }) {
  const { title, message, remedies, isAreaEmpty } = useNoResultsAdvice(search);

  return (
    <EmptyView illustration="search" title={title} message={message}>
      {remedies.map((remedy, index) => (
        <Button key={remedy.label} variant={index === 0 ? 'primary' : 'tonal'} {...remedy} />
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
