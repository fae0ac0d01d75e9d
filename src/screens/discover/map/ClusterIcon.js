import { StyleSheet, View } from 'react-native';

import { ClubLogo } from '../../../components/ClubLogo';
import { Icon, ThemedText } from '../../../components/ui';
import { avatarSizes, useStyles } from '../../../theme';
import { formatInteger } from '../../../utils/formatters';
import { SEGMENT_ICONS } from './segmentIcons';

/** A club's logo, a light pill for the items at one place, or a solid disc for several places. */
export function ClusterIcon({ cluster: { marker, itemCount }, segment, isSelected }) {
  const styles = useStyles(createStyles);

  if (marker?.club) {
    return <ClubLogo club={marker.club} size={isSelected ? 'xl' : 'md'} isOutlined />;
  }

  const isSolid = !marker || isSelected;
  const color = isSolid ? 'onPrimary' : 'primary';

  return (
    <View style={[styles.pill, isSolid && styles.solidPill]}>
      {marker && <Icon name={SEGMENT_ICONS[segment]} size="sm" color={color} />}
      <ThemedText variant="bodySmall" weight="extraBold" color={color}>
        {formatInteger(itemCount)}
      </ThemedText>
    </View>
  );
}

const createStyles = ({ colors, borderRadii, boxShadows, sizes, spacing }) =>
  StyleSheet.create({
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xxs,
      minWidth: avatarSizes.sm,
      minHeight: avatarSizes.sm,
      paddingHorizontal: spacing.sm,
      borderWidth: sizes.activeBorder,
      borderColor: colors.primary,
      borderRadius: borderRadii.full,
      backgroundColor: colors.surface,
      boxShadow: boxShadows.raised,
    },
    solidPill: { borderColor: colors.surface, backgroundColor: colors.primary },
  });
