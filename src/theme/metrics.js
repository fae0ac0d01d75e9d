import { Platform } from 'react-native';

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  iconGap: 6,
  cardPadding: 14,
  screenMargin: 16,
};

export const borderRadii = { field: 12, card: 16, heroCard: 20, sheet: 28, full: 999 };

export const sizes = {
  touchTarget: Platform.select({ android: 48, default: 44 }),
  control: 52,
  smallButton: 38,
  chip: 36,
  badge: 24,
  row: 56,
  header: 52,
  border: 1,
  activeBorder: 2,
};

export const iconSizes = { xs: 14, sm: 16, md: 20, lg: 24, xl: 40 };

export const avatarSizes = { xs: 22, sm: 36, md: 40, lg: 44, xl: 58, xxl: 68, hero: 80 };

export const boxShadows = {
  card: '0 1px 3px rgba(0, 0, 0, 0.05)',
  floating: '0 8px 24px rgba(0, 0, 0, 0.14)',
  raised: '0 4px 10px rgba(0, 0, 0, 0.28)',
};

export const animations = {
  fadeDurationMs: 200,
  pressedScale: 0.97,
  spring: { duration: 240, dampingRatio: 0.8 },
};
