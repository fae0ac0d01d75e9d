import { StyleSheet, View } from 'react-native';

import { avatarSizes, tones, useStyles, useTheme } from '../../theme';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'primary' }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { background, foreground } = tones[tone];

  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
    </View>
  );
}

const createStyles = ({ borderRadii }) =>
  StyleSheet.create({
    tile: {
      width: avatarSizes.md,
      height: avatarSizes.md,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: borderRadii.field,
    },
  });
