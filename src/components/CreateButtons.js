import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useWriteRestriction } from '../hooks/useWriteRestriction';
import { Routes } from '../navigation/routes';
import { RestrictionNote } from './form';
import { Button } from './ui';

/** Opens Post challenge with the route's `params`. Remaining props go to `Button`. */
export function PostChallengeButton(props) {
  const { t } = useTranslation();

  return (
    <RestrictedButton
      label={t('common.postChallenge')}
      icon="cricket"
      routeName={Routes.POST_CHALLENGE}
      {...props}
    />
  );
}

export function CreateClubButton(props) {
  const { t } = useTranslation();

  return (
    <RestrictedButton label={t('common.createClub')} routeName={Routes.CREATE_CLUB} {...props} />
  );
}

export function InvitePlayersButton({ clubId, ...props }) {
  const { t } = useTranslation();

  return (
    <RestrictedButton
      label={t('common.invitePlayers')}
      routeName={Routes.INVITE_PLAYERS}
      params={{ clubId }}
      {...props}
    />
  );
}

/** Opens `routeName`, unless the user cannot post. */
function RestrictedButton({ routeName, params, ...buttonProps }) {
  const navigation = useNavigation();
  const restriction = useWriteRestriction();

  return (
    <>
      <Button
        disabled={restriction !== null}
        onPress={() => navigation.navigate(routeName, params)}
        {...buttonProps}
      />
      <RestrictionNote restriction={restriction} />
    </>
  );
}
