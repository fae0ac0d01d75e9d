import { Trans, useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { useCurrentTime } from '../../hooks/useCurrentTime';
import { selectCacheUpdatedAt } from '../../store/offlineCacheSlice';
import { useStyles } from '../../theme';
import { formatDate, formatDateTime, formatTimeOfDay } from '../../utils/dates';
import { Icon, TextSpan, ThemedText } from '../ui';

function formatUpdateTime(updatedAt, now) {
  const isToday = formatDate(updatedAt) === formatDate(now);
  return isToday ? formatTimeOfDay(updatedAt) : formatDateTime(updatedAt);
}

export function OfflineBar() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const styles = useStyles(createStyles);
  const now = useCurrentTime();
  const updatedAt = useSelector(selectCacheUpdatedAt);

  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      <StatusBar barStyle="light-content" />
      <View accessible role="status" aria-live="polite" style={styles.content}>
        <Icon name="cloud-off-outline" size="sm" color="inverseOnSurface" />
        <ThemedText variant="subtitle" color="inverseOnSurface" style={styles.text}>
          <Trans
            t={t}
            i18nKey={updatedAt ? 'offlineBar.labelWithUpdateTime' : 'offlineBar.label'}
            values={{ time: updatedAt && formatUpdateTime(updatedAt, now) }}
            components={{ bold: <TextSpan weight="bold" color="inverseOnSurface" /> }}
          />
        </ThemedText>
      </View>
    </View>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    bar: { backgroundColor: colors.inverseSurface },
    content: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.iconGap,
      paddingVertical: spacing.sm,
      paddingHorizontal: spacing.screenMargin,
    },
    text: { flexShrink: 1 },
  });
