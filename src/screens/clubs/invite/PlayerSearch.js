import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PagedList } from '../../../components/query';
import { Banner, Button, EmptyView, SearchField, SectionHeader } from '../../../components/ui';
import { useStyles } from '../../../theme';
import { isClubFull } from '../isClubFull';
import { CandidateListItem } from './CandidateListItem';
import { InviteLinkCard } from './InviteLinkCard';
import { SEARCH_RADIUS_KM } from './useCandidateSearch';
import { useShareInviteLink } from './useShareInviteLink';

export function PlayerSearch({ club, search }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { query, searchText, searchTerm, setSearchText } = search;
  const renderRow = useCallback(
    ({ item }) => <CandidateListItem club={club} player={item} />,
    [club],
  );

  return (
    <>
      <SearchField
        value={searchText}
        placeholder={t('clubs.invite.search')}
        onChangeText={setSearchText}
        style={styles.searchField}
      />
      <PagedList
        query={query}
        ListHeaderComponent={
          <View style={styles.header}>
            {isClubFull(club) && <Banner tone="warning" message={t('clubs.members.full')} />}
            {!searchTerm && <InviteLinkCard club={club} />}
            <SectionHeader title={t('clubs.invite.nearby', { radiusKm: SEARCH_RADIUS_KM })} />
          </View>
        }
        renderItem={renderRow}
        emptyView={<NoPlayersView club={club} isSearching={Boolean(searchTerm)} />}
      />
    </>
  );
}

function NoPlayersView({ club, isSearching }) {
  const { t } = useTranslation();
  const shareInviteLink = useShareInviteLink(club);

  return (
    <EmptyView
      illustration="search"
      title={isSearching ? t('clubs.invite.noResultsTitle') : t('clubs.invite.noPlayersTitle')}
      message={t('clubs.invite.emptyMessage')}
    >
      {isSearching && (
        <Button
          label={t('clubs.inviteLink.share')}
          icon="share-variant-outline"
          onPress={shareInviteLink}
        />
      )}
    </EmptyView>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    searchField: { marginHorizontal: spacing.screenMargin, marginBottom: spacing.xs },
    header: { gap: spacing.md, paddingTop: spacing.sm, paddingHorizontal: spacing.screenMargin },
  });
