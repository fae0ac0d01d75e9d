import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button, EmptyView, NavigationHeader, Screen } from '../../components/ui';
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
      <EmptyView
        illustration="shield"
        title={t('safety.report.receivedTitle')}
        message={t('safety.report.receivedMessage')}
      />
      <ActionBar>
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      </ActionBar>
    </Screen>
  );
}
