import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton, MoreOptionsButton, NavigationHeader } from '../../../components/ui';
import { useWriteRestriction } from '../../../hooks/useWriteRestriction';
import { Routes } from '../../../navigation/routes';
import { ChallengeStatus, TargetType } from '../../../services/api';
import { useChallengeSharing } from './useChallengeSharing';

export function ChallengeHeader({ challenge }) {
  const { t } = useTranslation();
  const { shareTerms } = useChallengeSharing(challenge);
  const isShareable = challenge.status === ChallengeStatus.OPEN && !challenge.hiddenReason;
  const isOwnChallenge = challenge.actingClubs.some(
    ({ club }) => club.id === challenge.fromClub.id,
  );

  return (
    <NavigationHeader
      title={t('challenges.detail.title')}
      actions={
        <>
          {isShareable && (
            <IconButton
              icon="share-variant-outline"
              label={t('common.share')}
              onPress={shareTerms}
            />
          )}
          {!isOwnChallenge && <ReportMenu challenge={challenge} />}
        </>
      }
    />
  );
}

function ReportMenu({ challenge }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const restriction = useWriteRestriction();
  const name = t('challenges.detail.name', { club: challenge.fromClub.name });
  const reportAction = {
    label: t('common.report'),
    icon: 'flag-outline',
    description: restriction,
    disabled: restriction !== null,
    onPress: () =>
      navigation.navigate(Routes.REPORT, {
        targetType: TargetType.CHALLENGE,
        targetId: challenge.id,
        targetName: name,
      }),
  };

  return <MoreOptionsButton title={name} actions={[reportAction]} />;
}
