import { Button, EmptyView } from '../../components/ui';
import { NextStepButton } from './NextStepButton';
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
