import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClubListItem } from '../components/ClubListItem';
import { ActionMenuSheet, ModalSheet } from '../components/ui';
import { useCaptainedClubs } from '../hooks/useCaptainedClubs';
import { useWriteRestriction } from '../hooks/useWriteRestriction';
import { Routes } from './routes';

const disableAction = action => ({ ...action, disabled: true });

function useCreateActions({ isCaptain, onInvitePlayers }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const postChallengeAction = {
    label: t('common.postChallenge'),
    description: isCaptain ? t('createActions.postChallengeHint') : t('createActions.captainsOnly'),
    icon: 'cricket',
    disabled: !isCaptain,
    onPress: () => navigation.navigate(Routes.POST_CHALLENGE),
  };
  const invitePlayersAction = {
    label: t('common.invitePlayers'),
    description: t('createActions.invitePlayersHint'),
    icon: 'account-plus-outline',
    onPress: onInvitePlayers,
  };
  const createClubAction = {
    label: t('common.createClub'),
    description: t('createActions.createClubHint'),
    icon: 'shield-plus-outline',
    onPress: () => navigation.navigate(Routes.CREATE_CLUB),
  };
  const joinClubAction = {
    label: t('createActions.joinWithCode'),
    description: t('createActions.joinWithCodeHint'),
    icon: 'ticket-confirmation-outline',
    onPress: () => navigation.navigate(Routes.JOIN_CLUB),
  };

  return isCaptain
    ? [postChallengeAction, invitePlayersAction, createClubAction, joinClubAction]
    : [joinClubAction, createClubAction, postChallengeAction];
}

export function CreateActionsSheet({ isVisible, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const captainedClubs = useCaptainedClubs();
  const restriction = useWriteRestriction();
  const [isChoosingClub, setIsChoosingClub] = useState(false);

  function openInvitePlayers(club) {
    setIsChoosingClub(false);
    navigation.navigate(Routes.INVITE_PLAYERS, { clubId: club.id });
  }

  function handleInvitePlayers() {
    if (captainedClubs.length === 1) {
      openInvitePlayers(captainedClubs[0]);
    } else {
      setIsChoosingClub(true);
    }
  }

  const actions = useCreateActions({
    isCaptain: captainedClubs.length > 0,
    onInvitePlayers: handleInvitePlayers,
  });

  return (
    <>
      <ActionMenuSheet
        isVisible={isVisible}
        title={t('createActions.title')}
        notice={restriction}
        actions={restriction ? actions.map(disableAction) : actions}
        onClose={onClose}
      />
      <ModalSheet
        isVisible={isChoosingClub}
        title={t('createActions.chooseClub')}
        onClose={() => setIsChoosingClub(false)}
      >
        {captainedClubs.map(club => (
          <ClubListItem
            key={club.id}
            club={club}
            hasChevron
            onPress={() => openInvitePlayers(club)}
          />
        ))}
      </ModalSheet>
    </>
  );
}
