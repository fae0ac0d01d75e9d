import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../theme';
import { Banner, Spinner } from '../ui';

export function PagedListFooter({ query }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.footer}>
      {query.isError ? (
        <Banner
          tone="neutral"
          message={t('query.nextPageFailed')}
          actionLabel={t('common.retry')}
          onAction={() => query.fetchNextPage()}
        />
      ) : (
        <Spinner />
      )}
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    footer: { padding: spacing.screenMargin },
  });
