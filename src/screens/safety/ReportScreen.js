import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import {
  ActionBar,
  Banner,
  Button,
  EmptyView,
  NavigationHeader,
  Screen,
} from '../../components/ui';
import { TargetType } from '../../services/api';
import { ReportForm } from './ReportForm';

export function ReportScreen({ navigation, route }) {
  const { t } = useTranslation();
  const [isReceived, setIsReceived] = useState(false);

  if (!isReceived) {
    return <ReportForm {...route.params} onSuccess={() => setIsReceived(true)} />;
  }
  return (
    <Screen>
      <NavigationHeader variant="close" />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyView
          illustration="shield"
          title={t('safety.report.receivedTitle')}
          message={t('safety.report.receivedMessage')}
        >
          {route.params.targetType === TargetType.USER && (
            <Banner
              tone="neutral"
              icon="account-cancel-outline"
              message={t('safety.report.blockHint')}
            />
          )}
        </EmptyView>
      </ScrollView>
      <ActionBar>
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
