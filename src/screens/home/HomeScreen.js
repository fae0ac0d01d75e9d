import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AccountBanners } from '../../components/AccountBanners';
import { QueryRefreshControl, QueryView } from '../../components/query';
import { Screen, useTabBarInset } from '../../components/ui';
import { usePreferences } from '../../hooks/usePreferences';
import { useSearchCenter } from '../../hooks/useSearchCenter';
import { useGetHomeQuery } from '../../services/api';
import { useStyles } from '../../theme';
import { HomeFeed } from './HomeFeed';
import { HomeHeader } from './HomeHeader';
import { HomePlaceholder } from './HomePlaceholder';

export function HomeScreen() {
  const styles = useStyles(createStyles);
  const scrollViewRef = useRef(null);
  const tabBarInset = useTabBarInset();
  const { center, label } = useSearchCenter();
  const { discoverRadiusKm } = usePreferences();
  const query = useGetHomeQuery({ ...center, radiusKm: discoverRadiusKm });

  useScrollToTop(scrollViewRef);

  return (
    <Screen>
      <HomeHeader locality={label} />
      <ScrollView
        ref={scrollViewRef}
        refreshControl={<QueryRefreshControl query={query} />}
        contentContainerStyle={[styles.content, { paddingBottom: tabBarInset }]}
      >
        <AccountBanners style={styles.banner} />
        <QueryView query={query} placeholder={<HomePlaceholder />}>
          {home => <HomeFeed home={home} />}
        </QueryView>
      </ScrollView>
    </Screen>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    content: { flexGrow: 1 },
    banner: { marginHorizontal: spacing.screenMargin, marginBottom: spacing.md },
  });
