import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, ScalingPressable, ThemedText } from '../components/ui';
import { useStyles } from '../theme';
import { Routes } from './routes';

const TAB_OPTIONS = {
  [Routes.HOME]: { labelKey: 'tabBar.home', icon: 'home-variant' },
  [Routes.DISCOVER]: { labelKey: 'tabBar.discover', icon: 'compass' },
  [Routes.LEADERBOARDS]: { labelKey: 'tabBar.leaderboards', icon: 'trophy' },
  [Routes.NOTIFICATIONS]: { labelKey: 'tabBar.notifications', icon: 'bell' },
};

const MAX_BADGE_COUNT = 99;
const BADGE_SIZE = 17;
const INDICATOR_WIDTH = 46;
const INDICATOR_HEIGHT = 30;

export function TabBarItem({ routeName, badge, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { labelKey, icon } = TAB_OPTIONS[routeName];
  const label = t(labelKey);
  const color = isSelected ? 'primary' : 'onSurfaceMuted';

  return (
    <ScalingPressable
      role="tab"
      aria-selected={isSelected}
      aria-label={badge ? t('tabBar.labelWithUnreadCount', { label, unreadCount: badge }) : label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon name={isSelected ? icon : `${icon}-outline`} size="lg" color={color} />
        {Boolean(badge) && <CountBadge count={badge} />}
      </View>
      <ThemedText
        variant="tabLabel"
        weight={isSelected ? 'bold' : 'semiBold'}
        color={color}
        allowFontScaling={false}
      >
        {label}
      </ThemedText>
    </ScalingPressable>
  );
}

function CountBadge({ count }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.badge}>
      <ThemedText variant="tabLabel" weight="bold" color="onError" allowFontScaling={false}>
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </ThemedText>
    </View>
  );
}

const createStyles = ({ colors, borderRadii, spacing }) =>
  StyleSheet.create({
    tab: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xxs,
      // Of its half of the bar. A narrower tab would put its indicator under the create button.
      minWidth: '48%',
    },
    indicator: {
      width: INDICATOR_WIDTH,
      height: INDICATOR_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
    },
    selectedIndicator: { borderRadius: borderRadii.full, backgroundColor: colors.primaryContainer },
    badge: {
      position: 'absolute',
      top: -spacing.xxs,
      right: spacing.xxs,
      minWidth: BADGE_SIZE,
      height: BADGE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
      borderRadius: borderRadii.full,
      backgroundColor: colors.error,
    },
  });
