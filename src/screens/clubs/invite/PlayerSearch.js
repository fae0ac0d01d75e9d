import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PagedList } from '../../../components/query';
import {
  Banner,
  EmptyView,
  ListPlaceholder,
  Placeholder,
  PlaceholderBlock,
  SearchField,
  SectionHeader,
} from '../../../components/ui';
import { Routes } from '../../../navigation/routes';
import { useStyles, useTheme } from '../../../theme';
import { isClubFull } from '../isClubFull';
import { CandidateListItem } from './CandidateListItem';
import { InviteLinkCard } from './InviteLinkCard';
import { isClubMember } from './isClubMember';
import { ShareInviteLinkButton } from './ShareInviteLinkButton';
import { SEARCH_RADIUS_KM } from './useCandidateSearch';

const INVITE_CARD_HEIGHT = 216;

export function PlayerSearch({ club, search }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { query, searchText, searchTerm, setSearchText } = search;
  // A search by name keeps members, because "nobody by that name" would be untrue.
  const players = query.items.filter(player => searchTerm || !isClubMember(club, player));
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
        data={players}
        ListHeaderComponent={
          <View style={styles.header}>
            {isClubFull(club) && (
              <Banner
                tone="warning"
                message={t('clubs.members.full')}
                actionLabel={t('clubs.members.title')}
                onAction={() => navigation.popTo(Routes.CLUB_MEMBERS, { clubId: club.id })}
              />
            )}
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

export function PlayerSearchPlaceholder() {
  const { sizes } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <>
      <Placeholder style={styles.placeholder}>
        <PlaceholderBlock height={sizes.touchTarget} radius="full" />
        <PlaceholderBlock height={INVITE_CARD_HEIGHT} radius="heroCard" />
      </Placeholder>
      <ListPlaceholder variant="row" />
    </>
  );
}

function NoPlayersView({ club, isSearching }) {
  const { t } = useTranslation();

  return (
    <EmptyView
      illustration="search"
      title={isSearching ? t('clubs.invite.noResultsTitle') : t('clubs.invite.noPlayersTitle')}
      message={t('clubs.invite.emptyMessage')}
    >
      {isSearching && <ShareInviteLinkButton club={club} />}
    </EmptyView>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    searchField: { marginHorizontal: spacing.screenMargin, marginBottom: spacing.xs },
    placeholder: {
      gap: spacing.md,
      paddingBottom: spacing.md,
      paddingHorizontal: spacing.screenMargin,
    },
    header: { gap: spacing.md, paddingTop: spacing.sm, paddingHorizontal: spacing.screenMargin },
  });
