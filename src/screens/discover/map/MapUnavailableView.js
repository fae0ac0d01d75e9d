import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, EmptyView, useTabBarInset } from '../../../components/ui';

export function MapUnavailableView({ onShowList }) {
  const { t } = useTranslation();
  const tabBarInset = useTabBarInset();

  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom: tabBarInset }]}>
      <EmptyView
        illustration="offline"
        title={t('discover.map.unavailableTitle')}
        message={t('discover.map.unavailableMessage')}
      >
        <Button label={t('discover.map.showList')} onPress={onShowList} />
      </EmptyView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
