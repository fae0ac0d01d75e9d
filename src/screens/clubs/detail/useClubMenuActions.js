import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useReportAction } from '../../../hooks/useReportAction';
import { Routes } from '../../../navigation/routes';
import { api, ClubAction, ClubRole, TargetType } from '../../../services/api';
import { useMenuAction } from '../useMenuAction';

/** Returns the `ActionMenuSheet` actions that the viewer may take on `club`. */
export function useClubMenuActions(club) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clubId = club.id;
  const isAllowed = action => club.allowedActions.includes(action);
  const reportAction = useReportAction({
    targetType: TargetType.CLUB,
    targetId: clubId,
    targetName: club.name,
  });
  const departureAction = useDepartureAction(club);

  return [
    isAllowed(ClubAction.EDIT) && {
      label: t('clubs.form.editTitle'),
      icon: 'pencil-outline',
      onPress: () => navigation.navigate(Routes.EDIT_CLUB, { clubId }),
    },
    isAllowed(ClubAction.MANAGE_MEMBERS) && {
      label: t('clubs.members.title'),
      icon: 'account-group-outline',
      onPress: () => navigation.navigate(Routes.CLUB_MEMBERS, { clubId }),
    },
    isAllowed(ClubAction.REPORT) && reportAction,
    club.viewerRole && departureAction,
  ].filter(Boolean);
}

/** A member leaves. An owner archives the club when alone, and otherwise must transfer it first. */
function useDepartureAction(club) {
  const { t } = useTranslation();
  const target = {
    name: club.name,
    args: { clubId: club.id },
    isDestructive: true,
    isAllowedWhenSuspended: true,
  };
  const leaveAction = useMenuAction(ClubAction.LEAVE, {
    ...target,
    endpoint: api.endpoints.leaveClub,
    icon: 'exit-to-app',
  });
  const archiveAction = useMenuAction(ClubAction.ARCHIVE, {
    ...target,
    endpoint: api.endpoints.archiveClub,
    icon: 'archive-outline',
  });

  if (club.allowedActions.includes(ClubAction.ARCHIVE)) {
    return archiveAction;
  }
  if (club.viewerRole === ClubRole.OWNER) {
    return { ...leaveAction, disabled: true, description: t('clubs.detail.ownerLeaveHint') };
  }
  return leaveAction;
}
