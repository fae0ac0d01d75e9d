import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClubListItem } from '../../components/ClubListItem';
import { PagedList } from '../../components/query';
import { EmptyView, InlineNote, NavigationHeader, Screen, SearchField } from '../../components/ui';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useSearchCenter } from '../../hooks/useSearchCenter';
import { useSearchTerm } from '../../hooks/useSearchTerm';
import { Routes } from '../../navigation/routes';
import { api } from '../../services/api';
import { useStyles } from '../../theme';
import { formatDistance } from '../../utils/formatters';

const RADIUS_KM = 50;

export function OpponentPickerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { center, label: centerLabel } = useSearchCenter();
  const [searchText, setSearchText] = useState('');
  const searchTerm = useSearchTerm(searchText);
  const query = usePagedQuery(api.endpoints.listNearbyClubs, {
    ...center,
    radiusKm: RADIUS_KM,
    q: searchTerm,
  });

  const renderRow = useCallback(
    ({ item: club }) => (
      <ClubListItem
        club={club}
        detail={formatDistance(club.distanceKm)}
        onPress={() =>
          navigation.popTo(Routes.POST_CHALLENGE, { pickedOpponent: club }, { merge: true })
        }
      />
    ),
    [navigation],
  );

  return (
    <Screen>
      <NavigationHeader title={t('challenges.opponentPicker.title')} />
      <View style={styles.search}>
        <SearchField
          value={searchText}
          placeholder={t('challenges.opponentPicker.searchPlaceholder')}
          onChangeText={setSearchText}
        />
        <InlineNote icon="map-marker-radius-outline">
          {t('challenges.opponentPicker.area', {
            distance: formatDistance(RADIUS_KM),
            place: centerLabel,
          })}
        </InlineNote>
      </View>
      <PagedList
        query={query}
        data={query.items.filter(club => club.id !== route.params.fromClubId)}
        renderItem={renderRow}
        emptyView={
          <EmptyView
            illustration="search"
            title={t('challenges.opponentPicker.emptyTitle')}
            message={t('challenges.opponentPicker.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    search: { gap: spacing.md, paddingBottom: spacing.sm, paddingHorizontal: spacing.screenMargin },
  });
