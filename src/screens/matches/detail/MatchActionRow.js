import { RestrictionNote } from '../../../components/form';
import { ButtonRow } from '../../../components/ui';
import { useWriteRestriction } from '../../../hooks/useWriteRestriction';
import { isActionAllowed } from '../matchSelectors';
import { MatchActionButton } from './MatchActionButton';

/** Shows those `buttons`, each the props of a `MatchActionButton`, that the server allows. */
export function MatchActionRow({ match, buttons, size }) {
  const restriction = useWriteRestriction();
  const allowedButtons = buttons.filter(({ action }) => isActionAllowed(match, action));

  if (allowedButtons.length === 0) {
    return null;
  }

  return (
    <>
      <ButtonRow>
        {allowedButtons.map(buttonProps => (
          <MatchActionButton key={buttonProps.action} match={match} size={size} {...buttonProps} />
        ))}
      </ButtonRow>
      <RestrictionNote restriction={restriction} />
    </>
  );
}
