import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ClubLogo } from '../../../components/ClubLogo';
import { LabeledControl, ListCard, ListItem } from '../../../components/ui';
import { Routes } from '../../../navigation/routes';
import { getPlayerName } from '../../../utils/players';

/** Lists the user's clubs with their next owner. A club without a successor is archived. */
export function OwnershipChanges({ changes }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasArchivedClub = changes.some(({ successor }) => !successor);

  return (
    <LabeledControl
      label={t('settings.deletion.clubsTitle')}
      hint={hasArchivedClub && t('settings.deletion.archiveHint')}
      hintIcon="lightbulb-outline"
    >
      <ListCard>
        {changes.map(({ club, successor }) => (
          <ListItem
            key={club.id}
            leading={<ClubLogo club={club} />}
            title={club.name}
            subtitle={
              successor
                ? t('settings.deletion.newOwner', { name: getPlayerName(successor) })
                : t('settings.deletion.archived')
            }
            onPress={() => navigation.navigate(Routes.CLUB_MEMBERS, { clubId: club.id })}
          />
        ))}
      </ListCard>
    </LabeledControl>
  );
}
