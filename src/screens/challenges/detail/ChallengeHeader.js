import { useTranslation } from 'react-i18next';

import { IconButton, MoreOptionsButton, NavigationHeader } from '../../../components/ui';
import { useReportAction } from '../../../hooks/useReportAction';
import { TargetType } from '../../../services/api';
import { isChallengeShareable, useChallengeSharing } from './useChallengeSharing';

export function ChallengeHeader({ challenge }) {
  const { t } = useTranslation();
  const { shareTerms } = useChallengeSharing(challenge);
  const isOwnChallenge = challenge.actingClubs.some(
    ({ club }) => club.id === challenge.fromClub.id,
  );

  return (
    <NavigationHeader
      title={t('challenges.detail.title')}
      actions={
        <>
          {isChallengeShareable(challenge) && (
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
  const name = t('challenges.detail.name', { club: challenge.fromClub.name });
  const reportAction = useReportAction({
    targetType: TargetType.CHALLENGE,
    targetId: challenge.id,
    targetName: name,
  });

  return <MoreOptionsButton title={name} actions={[reportAction]} />;
}
