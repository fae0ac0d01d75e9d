import { useTranslation } from 'react-i18next';

import { AccountBanners } from '../../components/AccountBanners';
import { ListCard, ListItem } from '../../components/ui';
import { useSignedInUser } from '../../hooks/useSignedInUser';
import { Routes } from '../../navigation/routes';
import { CONTACT_URL } from '../../utils/links';
import { BlockedUsersItem } from './items/BlockedUsersItem';
import { DataExportItem } from './items/DataExportItem';
import { LocationItem } from './items/LocationItem';
import { ModerationItem } from './items/ModerationItem';
import { NotificationsItem } from './items/NotificationsItem';
import { AppearanceItem, LanguageItem } from './items/preferenceItems';
import { SignOutItem } from './items/SignOutItem';
import { WebPageItem } from './items/WebPageItem';
import { OwnProfileCard } from './OwnProfileCard';
import { SettingsLayout } from './SettingsLayout';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { isModerator, suspension } = useSignedInUser();

  return (
    <SettingsLayout title={t('common.settings')}>
      <AccountBanners />
      <OwnProfileCard />
      {isModerator && !suspension && (
        <ListCard>
          <ModerationItem />
        </ListCard>
      )}
      <ListCard>
        <LocationItem />
        <NotificationsItem />
        <LanguageItem />
        <AppearanceItem />
      </ListCard>
      <ListCard>
        <BlockedUsersItem />
        <DataExportItem />
        <ListItem
          icon="file-document-outline"
          title={t('settings.about.title')}
          onPress={() => navigation.navigate(Routes.ABOUT)}
        />
        <WebPageItem icon="email-outline" title={t('settings.contact')} url={CONTACT_URL} />
      </ListCard>
      <ListCard>
        <SignOutItem />
        <ListItem
          icon="delete-outline"
          title={t('settings.deletion.title')}
          isDestructive
          onPress={() => navigation.navigate(Routes.DELETE_ACCOUNT)}
        />
      </ListCard>
    </SettingsLayout>
  );
}
