import { useNavigation } from '@react-navigation/native';

import { RestrictionNote } from '../../components/form';
import { Button } from '../../components/ui';
import { useWriteRestriction } from '../../hooks/useWriteRestriction';
import { Routes } from '../../navigation/routes';

/** Opens Post challenge with the route's `params`, or says why the user cannot post. */
export function PostChallengeButton({ label, params }) {
  const navigation = useNavigation();
  const restriction = useWriteRestriction();

  return (
    <>
      <Button
        label={label}
        icon="cricket"
        disabled={restriction !== null}
        onPress={() => navigation.navigate(Routes.POST_CHALLENGE, params)}
      />
      <RestrictionNote restriction={restriction} />
    </>
  );
}
