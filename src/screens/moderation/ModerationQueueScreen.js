import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PagedList } from '../../components/query';
import {
  EmptyView,
  IconButton,
  NavigationHeader,
  Screen,
  SegmentedTabs,
} from '../../components/ui';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { Routes } from '../../navigation/routes';
import { api, useGetModerationCountsQuery } from '../../services/api';
import { useStyles } from '../../theme';
import { joinDetails } from '../../utils/formatters';
import { DisputeCard } from './disputes/DisputeCard';
import { ReviewCard } from './reviews/ReviewCard';

// Each key stops FlashList from reusing a card's open sheet or busy state for another item.
const QUEUES = {
  reviews: {
    endpoint: api.endpoints.listReviews,
    countField: 'reviewCount',
    renderItem: ({ item }) => <ReviewCard key={item.id} review={item} />,
  },
  disputes: {
    endpoint: api.endpoints.listDisputes,
    countField: 'disputeCount',
    renderItem: ({ item }) => <DisputeCard key={item.id} dispute={item} />,
  },
};

export function ModerationQueueScreen({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [queueName, setQueueName] = useState('reviews');
  const { data: counts, refetch: refetchCounts } = useGetModerationCountsQuery();
  const tabs = Object.entries(QUEUES).map(([name, { countField }]) => ({
    value: name,
    label: joinDetails(t(`moderation.tabs.${name}`), counts?.[countField]),
  }));

  return (
    <Screen>
      <NavigationHeader
        title={t('moderation.title')}
        actions={
          <IconButton
            icon="history"
            label={t('moderation.log.title')}
            onPress={() => navigation.navigate(Routes.MODERATION_LOG)}
          />
        }
      />
      <SegmentedTabs options={tabs} value={queueName} onChange={setQueueName} style={styles.tabs} />
      <QueueList key={queueName} queueName={queueName} refetchCounts={refetchCounts} />
    </Screen>
  );
}

function QueueList({ queueName, refetchCounts }) {
  const { t } = useTranslation();
  const { endpoint, renderItem } = QUEUES[queueName];
  const query = usePagedQuery(endpoint);

  function refetch() {
    refetchCounts();
    return query.refetch();
  }

  return (
    <PagedList
      query={{ ...query, refetch }}
      variant="card"
      renderItem={renderItem}
      emptyView={
        <EmptyView
          illustration="shield"
          title={t(`moderation.emptyTitles.${queueName}`)}
          message={t(`moderation.emptyMessages.${queueName}`)}
        />
      }
    />
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    tabs: { marginHorizontal: spacing.screenMargin, marginBottom: spacing.md },
  });
