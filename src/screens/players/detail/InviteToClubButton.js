import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClubListItem } from '../../../components/ClubListItem';
import { RestrictionNote, WriteButton } from '../../../components/form';
import { Button, ModalSheet } from '../../../components/ui';
import { useFeedback } from '../../../hooks/useFeedback';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { useWriteRestriction } from '../../../hooks/useWriteRestriction';
import { api, MembershipStatus } from '../../../services/api';

/** Invites `player` to the viewer's only eligible club, or offers a choice among several. */
export function InviteToClubButton({ player }) {
  const { t } = useTranslation();
  const restriction = useWriteRestriction();
  const buttonProps = { label: t('players.invite.label'), icon: 'account-plus-outline' };

  return (
    <>
      {player.inviteOptions.length === 1 ? (
        <InviteButton player={player} option={player.inviteOptions[0]} {...buttonProps} />
      ) : (
        <ClubChoiceButton player={player} disabled={restriction !== null} {...buttonProps} />
      )}
      <RestrictionNote restriction={restriction} />
    </>
  );
}

function ClubChoiceButton({ player, ...buttonProps }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Button onPress={() => setIsSheetVisible(true)} {...buttonProps} />
      <ModalSheet
        isVisible={isSheetVisible}
        title={t('players.invite.chooseClub')}
        onClose={() => setIsSheetVisible(false)}
      >
        {player.inviteOptions.map(option => (
          <ClubListItem
            key={option.club.id}
            club={option.club}
            trailing={null}
            action={
              <InviteButton
                player={player}
                option={option}
                label={t('common.invite')}
                aria-label={t('players.invite.toClub', { club: option.club.name })}
                variant="tonal"
                size="small"
              />
            }
          />
        ))}
      </ModalSheet>
    </>
  );
}

function InviteButton({ player, option: { club, isInvited }, ...buttonProps }) {
  const { t } = useTranslation();
  const { showInfo } = useFeedback();
  const name = player.displayName;
  const invitePlayer = useWriteAction(api.endpoints.invitePlayer, {
    successMessage: t('players.invite.success', { name, club: club.name }),
    onSuccess: membership => {
      if (membership.status === MembershipStatus.ACTIVE) {
        showInfo(t('players.invite.joined', { name }));
      }
    },
  });

  return (
    <WriteButton
      action={invitePlayer}
      args={{ clubId: club.id, playerId: player.id }}
      {...buttonProps}
      {...(isInvited && { label: t('common.invited'), icon: 'check', disabled: true })}
    />
  );
}
