import { StyleSheet, View } from 'react-native';

import { avatarSizes, useStyles } from '../theme';
import { getAvatarColors } from '../utils/identityColors';
import { Monogram } from './Monogram';
import { Icon, RemoteImage } from './ui';

const FONT_SIZE_RATIO = 0.36;
const HERO_BORDER_WIDTH = 3;

/**
 * A player's photo over their initials; a silhouette for an anonymous or deleted player.
 *
 * @param {object} props
 * @param {{ id: string, displayName?: string, thumbnailUrl?: string }} props.player
 * @param {string} [props.size] Key of `avatarSizes`.
 */
export function ProfileAvatar({ player, size = 'md', imageUrl = player.thumbnailUrl }) {
  const styles = useStyles(createStyles);
  const diameter = avatarSizes[size];
  const circleStyle = [styles.circle, { width: diameter, height: diameter }];

  if (!player.displayName) {
    return (
      <View aria-hidden style={circleStyle}>
        <Icon name="account" color="onSurfaceMuted" />
      </View>
    );
  }

  const { background, foreground } = getAvatarColors(player.id);

  return (
    <View aria-hidden style={[circleStyle, { backgroundColor: background }]}>
      <Monogram
        name={player.displayName}
        fontSize={diameter * FONT_SIZE_RATIO}
        color={foreground}
      />
      {imageUrl && <RemoteImage url={imageUrl} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const createStyles = ({ colors, isHero, borderRadii }) =>
  StyleSheet.create({
    circle: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderWidth: isHero ? HERO_BORDER_WIDTH : 0,
      borderColor: colors.onHero,
      borderRadius: borderRadii.full,
      backgroundColor: colors.surfaceVariant,
    },
  });
