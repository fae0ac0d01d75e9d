import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { ClubLogo } from '../../../components/ClubLogo';
import { useStyles, useTheme } from '../../../theme';

const RAYS_SIZE = 300;
const RAY_COUNT = 16;
const RAY_ANGLES = Array.from({ length: RAY_COUNT }, (_, index) => (index * 360) / RAY_COUNT);

/** The winner's logo, or both logos after a draw. `scores` comes from `listClubScores`. */
export function WinnerEmblem({ scores }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.emblem}>
      <Rays />
      {scores
        .filter(({ outcome }) => outcome !== 'loss')
        .map(({ club }) => (
          <View key={club.id} style={styles.logo}>
            <ClubLogo club={club} size="hero" />
          </View>
        ))}
    </View>
  );
}

function Rays() {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const gradientId = useId();

  return (
    <Svg width={RAYS_SIZE} height={RAYS_SIZE} viewBox="-50 -50 100 100" style={styles.rays}>
      <Defs>
        <RadialGradient id={gradientId} cx="0" cy="0" r="50" gradientUnits="userSpaceOnUse">
          <Stop offset="0" stopColor={colors.highlight} stopOpacity={0.7} />
          <Stop offset="0.45" stopColor={colors.highlight} stopOpacity={0.14} />
          <Stop offset="1" stopColor={colors.highlight} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {RAY_ANGLES.map(angle => (
        <Path
          key={angle}
          d="M0 0 L-5 -50 H5 Z"
          transform={`rotate(${angle})`}
          fill={`url(#${gradientId})`}
        />
      ))}
    </Svg>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    emblem: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
    logo: { marginHorizontal: -spacing.sm },
    rays: { position: 'absolute' },
  });
