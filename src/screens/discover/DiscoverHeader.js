import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Chip, IconButton, SearchField, TabHeader } from '../../components/ui';
import { useStyles } from '../../theme';

export function DiscoverHeader({ search, isMapVisible, onToggleMap }) {
  const { t } = useTranslation();
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  if (isSearchOpen) {
    return <SearchHeader search={search} onClose={() => setIsSearchOpen(false)} />;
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

function SearchHeader({ search, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const styles = useStyles(createStyles);

  function cancelSearch() {
    search.setText('');
    onClose();
  }

  return (
    <View style={[styles.searchHeader, { marginTop: insets.top }]}>
      <SearchField
        autoFocus
        value={search.text}
        placeholder={t(`discover.searchPlaceholders.${search.segment}`)}
        onChangeText={search.setText}
        style={styles.searchField}
      />
      <Button label={t('common.cancel')} variant="text" size="small" onPress={cancelSearch} />
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    searchHeader: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.sm,
      paddingHorizontal: spacing.screenMargin,
    },
    searchField: { flex: 1 },
  });
