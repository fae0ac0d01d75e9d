import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Button,
  Chip,
  IconButton,
  SearchField,
  TabHeader,
  useHardwareBack,
} from '../../components/ui';
import { useStyles } from '../../theme';

export function DiscoverHeader({ search, isMapVisible, onToggleMap }) {
  const { t } = useTranslation();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const isFocused = useIsFocused();
  const { setText } = search;
  const cancelSearch = useCallback(() => {
    setText('');
    setIsSearchOpen(false);
  }, [setText]);

  useHardwareBack(isSearchOpen && isFocused, cancelSearch);

  if (isSearchOpen) {
    return <SearchHeader search={search} onCancel={cancelSearch} />;
  }

  return (
    <TabHeader title={t('tabBar.discover')}>
      <IconButton icon="magnify" label={t('common.search')} onPress={() => setIsSearchOpen(true)} />
      <Chip
        icon={isMapVisible ? 'format-list-bulleted' : 'map-outline'}
        label={isMapVisible ? t('discover.showList') : t('common.map')}
        onPress={onToggleMap}
      />
    </TabHeader>
  );
}

function SearchHeader({ search, onCancel }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.searchHeader, { marginTop: insets.top }]}>
      <SearchField
        autoFocus
        value={search.text}
        placeholder={t(`discover.searchPlaceholders.${search.segment}`)}
        onChangeText={search.setText}
        style={styles.searchField}
      />
      <Button label={t('common.cancel')} variant="text" size="small" onPress={onCancel} />
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    searchHeader: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingBottom: spacing.iconGap,
      paddingHorizontal: spacing.screenMargin,
    },
    searchField: { flex: 1 },
  });
