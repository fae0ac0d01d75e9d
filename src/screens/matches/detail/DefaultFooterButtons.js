import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RestrictionNote } from '../../../components/form';
import { Button, ButtonRow } from '../../../components/ui';
import { useWriteRestriction } from '../../../hooks/useWriteRestriction';
import { Routes } from '../../../navigation/routes';
import { MatchAction, MatchStatus } from '../../../services/api';
import { pickTerms } from '../../../utils/terms';
import {
  findOpponentSubmission,
  getOpponent,
  getResultFormMode,
  isActionAllowed,
} from '../matchSelectors';
import { ShareResultButton } from './ShareResultButton';
import { useMatchSharing } from './useMatchSharing';

function hasOpenRequest({ ownSide }) {
  return Boolean(ownSide?.proposal ?? ownSide?.noShowClaim);
}

/** The footer of a match that needs no answer from the viewer. */
export function DefaultFooterButtons({ match, onContactPress }) {
  const { t } = useTranslation();
  const restriction = useWriteRestriction();
  const canRematch = isActionAllowed(match, MatchAction.REMATCH);
  const canContact = isActionAllowed(match, MatchAction.SHARE_PHONE);
  const canSubmitResult = isActionAllowed(match, MatchAction.SUBMIT_RESULT);
  const rematchButton = canRematch && (
    <RematchButton match={match} disabled={restriction !== null} />
  );

  // The main action comes last. Without a result, that is the rematch.
  return (
    <>
      <ButtonRow>
        {match.result && rematchButton}
        {canContact && !canRematch && (
          <Button
            label={t('matches.contact.open')}
            icon="phone-outline"
            variant="tonal"
            onPress={onContactPress}
          />
        )}
        {canSubmitResult ? (
          <ResultFormButton match={match} disabled={restriction !== null} />
        ) : (
          <ShareButton match={match} />
        )}
        {!match.result && rematchButton}
      </ButtonRow>
      {(canRematch || canSubmitResult) && <RestrictionNote restriction={restriction} />}
    </>
  );
}

function RematchButton({ match, disabled }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Button
      label={t('matches.detail.rematch')}
      icon="repeat"
      variant={match.result ? 'tonal' : 'primary'}
      disabled={disabled}
      onPress={() =>
        navigation.navigate(Routes.POST_CHALLENGE, {
          fromClubId: match.ownSide.clubId,
          toClub: getOpponent(match),
          terms: pickTerms(match),
        })
      }
    />
  );
}

function ResultFormButton({ match, disabled }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mode = getResultFormMode(match);
  const isAwaitingOpponent = mode === 'correct' && !findOpponentSubmission(match);

  return (
    <Button
      label={t(`matches.result.modes.${mode}`)}
      variant={isAwaitingOpponent || hasOpenRequest(match) ? 'tonal' : 'primary'}
      disabled={disabled}
      onPress={() => navigation.navigate(Routes.SUBMIT_RESULT, { matchId: match.id })}
    />
  );
}

function ShareButton({ match }) {
  const { t } = useTranslation();
  const { shareMatch } = useMatchSharing(match);
  const isMainAction = match.status === MatchStatus.SCHEDULED && !hasOpenRequest(match);

  if (match.result) {
    return <ShareResultButton match={match} />;
  }

  return (
    <Button
      label={t('matches.share.match')}
      icon="share-variant-outline"
      variant={isMainAction ? 'primary' : 'tonal'}
      onPress={shareMatch}
    />
  );
}
