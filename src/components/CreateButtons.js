import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useWriteRestriction } from '../hooks/useWriteRestriction';
import { Routes } from '../navigation/routes';
import { RestrictionNote } from './form';
import { Button } from './ui';

/** Opens Post challenge with the route's `params`. Remaining props go to `Button`. */
export function PostChallengeButton({ params, ...buttonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <RestrictedButton
      label={t('common.postChallenge')}
      icon="cricket"
      onPress={() => navigation.navigate(Routes.POST_CHALLENGE, params)}
      {...buttonProps}
    />
  );
}

export function CreateClubButton({ variant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <RestrictedButton
      label={t('common.createClub')}
      variant={variant}
      onPress={() => navigation.navigate(Routes.CREATE_CLUB)}
    />
  );
}

function RestrictedButton(buttonProps) {
  const restriction = useWriteRestriction();

  return (
    <>
      <Button disabled={restriction !== null} {...buttonProps} />
      <RestrictionNote restriction={restriction} />
    </>
  );
}
