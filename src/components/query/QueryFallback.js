import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage, isUnavailableError } from '../../services/api';
import { Button, EmptyView } from '../ui';
import { LoadingView } from './LoadingView';

/** A failed refresh keeps the content, unless the server says that it is no longer available. */
export function hasQueryContent(query) {
  return query.currentData !== undefined && !isUnavailableError(query.error);
}

/** The state of a query without content: loading, not found, offline or failed. */
export function QueryFallback({ query, placeholder, notFoundTitle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();

  if (!query.isError) {
    return <LoadingView>{placeholder}</LoadingView>;
  }

  if (isUnavailableError(query.error)) {
    return (
      <EmptyView
        illustration="notFound"
        title={notFoundTitle ?? t('query.notFound.title')}
        message={t('query.notFound.message')}
      >
        {navigation.canGoBack() && (
          <Button
            label={t('query.notFound.goBack')}
            variant="tonal"
            onPress={() => navigation.goBack()}
          />
        )}
      </EmptyView>
    );
  }

  return (
    <EmptyView
      illustration="offline"
      title={isOffline ? t('query.offline.title') : t('query.failed')}
      message={isOffline ? t('query.offline.message') : getErrorMessage(query.error)}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={() => query.refetch()} />
    </EmptyView>
  );
}
