import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useWriteRestriction } from '../hooks/useWriteRestriction';
import { Routes } from '../navigation/routes';
import { RestrictionNote } from './form';
import { Button } from './ui';

export function PostChallengeButton({ variant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <RestrictedButton
      label={t('createActions.postChallenge')}
      icon="cricket"
      variant={variant}
      onPress={() => navigation.navigate(Routes.POST_CHALLENGE, {})}
    />
  );
}

export function CreateClubButton({ variant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <RestrictedButton
      label={t('createActions.createClub')}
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
