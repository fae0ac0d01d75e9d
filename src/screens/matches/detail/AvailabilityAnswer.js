import { useTranslation } from 'react-i18next';

import { AvailabilityButtons } from '../../../components/AvailabilityButtons';
import { LabeledControl } from '../../../components/ui';
import { useSignedInUser } from '../../../hooks/useSignedInUser';
import { MatchAction } from '../../../services/api';
import { getWriteArgs, isActionAllowed } from '../matchSelectors';

/** A player's own answer. A captain marks their own row in the squad instead. */
export function AvailabilityAnswer({ match }) {
  const { t } = useTranslation();
  const user = useSignedInUser();
  const { available, squad } = match.ownSide;
  const isMarked = squad.some(
    ({ player, isMarkedByCaptain }) => player.id === user.id && isMarkedByCaptain,
  );

  return (
    <LabeledControl
      hint={isMarked ? t('matches.squad.markedByCaptain') : undefined}
      hintIcon="lock-outline"
    >
      <AvailabilityButtons
        {...getWriteArgs(match)}
        available={available}
        canAnswer={isActionAllowed(match, MatchAction.ANSWER_AVAILABILITY)}
        size="large"
      />
    </LabeledControl>
  );
}
