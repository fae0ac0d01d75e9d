import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { BallShape, ScalingPressable, TAB_BAR_HEIGHT, useTabBarOffset } from '../components/ui';
import { useStyles, useTheme } from '../theme';
import { TabBarFade } from './TabBarFade';
import { TabBarItem } from './TabBarItem';

const BALL_SIZE = 52;
const BALL_RISE = 10;
// Narrower than the ball: labels sit below its widest point and need the room at 360 wide.
const BALL_SLOT_WIDTH = 42;
const COMPACT_WINDOW_WIDTH = 375;

/** The `tabBar` of the bottom-tab navigator, with the create button between its two halves. */
export function FloatingTabBar({ state, descriptors, navigation, onCreatePress }) {
  const isCompact = useWindowDimensions().width < COMPACT_WINDOW_WIDTH;
  const bottom = useTabBarOffset();
  const styles = useStyles(createStyles);

  function selectTab(route, isSelected) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  const tabs = state.routes.map((route, index) => (
    <TabBarItem
      key={route.key}
      routeName={route.name}
      badge={descriptors[route.key].options.tabBarBadge}
      isSelected={index === state.index}
      onPress={() => selectTab(route, index === state.index)}
    />
  ));
  const middleIndex = tabs.length / 2;

  return (
    <>
      <TabBarFade />
      <View style={[styles.container, isCompact && styles.compact, { bottom }]}>
        <View role="tablist" style={styles.bar}>
          <View style={styles.half}>{tabs.slice(0, middleIndex)}</View>
          <View style={styles.half}>{tabs.slice(middleIndex)}</View>
        </View>
        <CreateButton onPress={onCreatePress} />
      </View>
    </>
  );
}

function CreateButton({ onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <ScalingPressable aria-label={t('tabBar.create')} onPress={onPress} style={styles.ball}>
      <Svg aria-hidden width={BALL_SIZE} height={BALL_SIZE} viewBox="0 0 52 52">
        <BallShape cx={26} cy={26} radius={26} color="green" />
        <Path
          d="M26 17 V35 M17 26 H35"
          stroke={colors.onHero}
          strokeWidth={3.5}
          strokeLinecap="round"
        />
      </Svg>
    </ScalingPressable>
  );
}

const createStyles = ({ colors, borderRadii, boxShadows, sizes, spacing }) =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      right: spacing.md,
      left: spacing.md,
      paddingTop: BALL_RISE,
      pointerEvents: 'box-none',
    },
    compact: { right: spacing.iconGap, left: spacing.iconGap },
    bar: {
      flexDirection: 'row',
      gap: BALL_SLOT_WIDTH,
      height: TAB_BAR_HEIGHT,
      paddingHorizontal: spacing.xs,
      borderWidth: sizes.border,
      borderColor: colors.outline,
      borderRadius: borderRadii.sheet,
      backgroundColor: colors.surface,
      boxShadow: boxShadows.floating,
    },
    half: { flex: 1, flexDirection: 'row' },
    ball: {
      position: 'absolute',
      top: 0,
      alignSelf: 'center',
      borderRadius: borderRadii.full,
      boxShadow: boxShadows.raised,
    },
  });
