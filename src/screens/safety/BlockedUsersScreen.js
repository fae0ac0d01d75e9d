import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RestrictionNote } from '../../components/form';
import { PagedList } from '../../components/query';
import { Banner, EmptyView, NavigationHeader, Screen } from '../../components/ui';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useWriteRestriction } from '../../hooks/useWriteRestriction';
import { api } from '../../services/api';
import { useStyles } from '../../theme';
import { BlockedUserListItem } from './BlockedUserListItem';

const renderRow = ({ item }) => <BlockedUserListItem key={item.id} blockedUser={item} />;

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const query = usePagedQuery(api.endpoints.listBlockedUsers);

  return (
    <Screen>
      <NavigationHeader title={t('safety.blocked.title')} />
      <PagedList
        query={query}
        ListHeaderComponent={query.items.length > 0 ? ListHeader : null}
        renderItem={renderRow}
        emptyView={
          <EmptyView
            illustration="shield"
            title={t('safety.blocked.emptyTitle')}
            message={t('safety.blocked.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

function ListHeader() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const restriction = useWriteRestriction({ isAllowedWhenSuspended: true });

  return (
    <>
      <Banner tone="neutral" message={t('safety.blocked.explanation')} style={styles.banner} />
      <RestrictionNote restriction={restriction} />
    </>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    banner: { marginHorizontal: spacing.screenMargin, marginBottom: spacing.sm },
  });
