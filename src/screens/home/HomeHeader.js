import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProfileAvatar } from '../../components/ProfileAvatar';
import { TappaWordmark } from '../../components/TappaWordmark';
import { Icon, ScalingPressable, TabHeader, ThemedText } from '../../components/ui';
import { useSignedInUser } from '../../hooks/useSignedInUser';
import { Routes } from '../../navigation/routes';
import { useStyles } from '../../theme';

export function HomeHeader({ locality }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const user = useSignedInUser();

  return (
    <TabHeader leading={<TappaWordmark />}>
      <View style={styles.locality}>
        <Icon name="map-marker" size="xs" color="onSurfaceMuted" />
        <ThemedText
          variant="subtitle"
          weight="semiBold"
          color="onSurfaceMuted"
          numberOfLines={1}
          style={styles.localityName}
        >
          {locality}
        </ThemedText>
      </View>
      <ScalingPressable
        aria-label={t('common.settings')}
        onPress={() => navigation.navigate(Routes.SETTINGS)}
        style={styles.avatarButton}
      >
        <ProfileAvatar player={user} size="sm" />
      </ScalingPressable>
    </TabHeader>
  );
}

const createStyles = ({ sizes, spacing }) =>
  StyleSheet.create({
    locality: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: spacing.xxs },
    localityName: { flexShrink: 1 },
    avatarButton: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'flex-end',
      justifyContent: 'center',
    },
  });
