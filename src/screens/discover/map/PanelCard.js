import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, IconTile, ListItem, Spinner } from '../../../components/ui';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useStyles } from '../../../theme';

/** A `ListItem` that floats over the map, with `children` below it. */
export function PanelCard({ children, ...itemProps }) {
  const styles = useStyles(createStyles);

  return (
    <Card isPadded={false} style={styles.card}>
      <ListItem {...itemProps} />
      {children && <View style={styles.footer}>{children}</View>}
    </Card>
  );
}

/** The loading, offline or failed state of a `query` that has no data. */
export function PendingQueryCard({ query }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (!query.isError) {
    return <PanelCard leading={<Spinner />} title={t('common.loading')} />;
  }

  return (
    <PanelCard
      leading={<IconTile icon="cloud-off-outline" tone="neutral" />}
      title={isOffline ? t('query.offline.title') : t('query.failed')}
      action={
        <Button
          label={t('common.retry')}
          variant="tonal"
          size="small"
          onPress={() => query.refetch()}
        />
      }
    />
  );
}

const createStyles = ({ boxShadows, spacing }) =>
  StyleSheet.create({
    card: {
      marginVertical: spacing.sm,
      marginHorizontal: spacing.screenMargin,
      paddingVertical: spacing.iconGap,
      paddingHorizontal: spacing.cardPadding,
      boxShadow: boxShadows.floating,
    },
    footer: { paddingBottom: spacing.xs },
  });
