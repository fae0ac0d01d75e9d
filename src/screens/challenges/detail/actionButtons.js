import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { WriteButton } from '../../../components/form';
import { Banner, Button } from '../../../components/ui';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { useWriteRestriction } from '../../../hooks/useWriteRestriction';
import { Routes } from '../../../navigation/routes';
import { api } from '../../../services/api';
import { getChallengeKind } from './getChallengeKind';
import { useChallengeSharing } from './useChallengeSharing';

export function ShareButton({ challenge }) {
  const { t } = useTranslation();
  const { shareTerms } = useChallengeSharing(challenge);

  return (
    <Button
      label={t('challenges.nextSteps.share')}
      icon="share-variant-outline"
      onPress={shareTerms}
    />
  );
}

export function CounterButton({ challenge, actingClub: { club } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const restriction = useWriteRestriction();

  return (
    <Button
      label={t('challenges.counter.action')}
      variant="tonal"
      disabled={restriction !== null}
      onPress={() =>
        navigation.navigate(Routes.COUNTER_CHALLENGE, {
          challengeId: challenge.id,
          clubId: club.id,
        })
      }
    />
  );
}

export function DeclineButton({ challenge, actingClub: { club, repostsOnClose } }) {
  const { t } = useTranslation();
  const kind = getChallengeKind(challenge);
  const decline = useWriteAction(api.endpoints.declineChallenge, {
    confirmation: {
      title: t('challenges.decline.title'),
      message: t(`challenges.decline.messages.${kind}`, {
        club: club.name,
        opponent: challenge.fromClub.name,
      }),
      confirmLabel: t('challenges.decline.confirm'),
      cancelLabel: t('common.notNow'),
      isDestructive: true,
      children: repostsOnClose && <RepostNotice />,
    },
    successMessage: t('challenges.decline.done'),
  });

  return (
    <WriteButton
      action={decline}
      args={{ challengeId: challenge.id, body: { clubId: club.id } }}
      label={t('common.decline')}
      variant="outline"
    />
  );
}

export function CancelButton({ challenge, actingClub: { repostsOnClose } }) {
  const { t } = useTranslation();
  const subject = challenge.parent ? 'counter' : 'challenge';
  const cancel = useWriteAction(api.endpoints.cancelChallenge, {
    confirmation: {
      title: t(`challenges.cancel.titles.${subject}`),
      message: t('challenges.cancel.message'),
      confirmLabel: t(`challenges.cancel.confirmLabels.${subject}`),
      cancelLabel: t('challenges.detail.keepOpen'),
      isDestructive: true,
      children: repostsOnClose && <RepostNotice />,
    },
    successMessage: t(`challenges.cancel.successMessages.${subject}`),
  });

  return (
    <WriteButton
      action={cancel}
      args={{ challengeId: challenge.id }}
      label={t(`challenges.cancel.actions.${subject}`)}
      variant="outline"
    />
  );
}

function RepostNotice() {
  const { t } = useTranslation();

  return <Banner icon="autorenew" message={t('challenges.detail.repostNotice')} />;
}
