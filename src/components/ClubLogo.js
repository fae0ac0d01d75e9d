import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { avatarSizes, useStyles, useTheme } from '../theme';
import { getClubColor } from '../utils/identityColors';
import { Monogram } from './Monogram';
import { RemoteImage } from './ui';

const OUTER_HEXAGON = 'M50 6 L88.1 28 V72 L50 94 L11.9 72 V28 Z';
const INNER_HEXAGON = 'M50 15 L80.3 32.5 V67.5 L50 85 L19.7 67.5 V32.5 Z';
const SHADED_HALF = 'M80.3 32.5 V67.5 L50 85 L19.7 67.5 Z';
const FONT_SIZE_RATIO = 0.3;

/**
 * A hexagon in the club's color, holding its logo or its initials.
 *
 * @param {object} props
 * @param {{ id: string, name: string, thumbnailUrl?: string }} props.club
 * @param {string} [props.size] Key of `avatarSizes`.
 * @param {boolean} [props.isOutlined] Adds the white edge that it always has on the hero surface.
 */
export function ClubLogo({ club, size = 'md', imageUrl = club.thumbnailUrl, isOutlined = false }) {
  const { colors, isHero } = useTheme();
  const styles = useStyles(createStyles);
  const length = avatarSizes[size];
  const clubColor = getClubColor(club.id);

  return (
    <View aria-hidden style={[styles.logo, { width: length, height: length }]}>
      <Svg width={length} height={length} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <G strokeLinejoin="round">
          {(isOutlined || isHero) && (
            <Path d={OUTER_HEXAGON} stroke={colors.onClub} strokeWidth={12} />
          )}
          <Path d={OUTER_HEXAGON} fill={clubColor} stroke={clubColor} strokeWidth={5} />
          <Path d={SHADED_HALF} fill={colors.shadow} fillOpacity={0.14} />
          <Path
            d={INNER_HEXAGON}
            fill="none"
            stroke={colors.onClub}
            strokeOpacity={0.35}
            strokeWidth={1.6}
          />
        </G>
      </Svg>
      <Monogram name={club.name} fontSize={length * FONT_SIZE_RATIO} color={colors.onClub} />
      {imageUrl && <RemoteImage url={imageUrl} style={styles.image} />}
    </View>
  );
}

const createStyles = ({ borderRadii }) =>
  StyleSheet.create({
    logo: { alignItems: 'center', justifyContent: 'center' },
    image: { position: 'absolute', width: '70%', height: '70%', borderRadius: borderRadii.full },
  });
