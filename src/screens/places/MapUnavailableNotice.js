import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, Icon, ThemedText } from '../../components/ui';
import { usePositionRequest } from '../../hooks/usePositionRequest';
import { useStyles } from '../../theme';

export function MapUnavailableNotice({ hasPin, onPosition }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const positionRequest = usePositionRequest(onPosition);

  return (
    <ScrollView style={styles.container} contentContainerStyle={styles.content}>
      <Icon name="map-marker-off-outline" size="xl" color="onSurfaceMuted" />
      <ThemedText role="heading" variant="sectionTitle" align="center">
        {t('places.map.unavailable.title')}
      </ThemedText>
      <ThemedText variant="bodySmall" color="onSurfaceVariant" align="center">
        {hasPin ? t('places.map.unavailable.withPin') : t('places.map.unavailable.withoutPin')}
      </ThemedText>
      <Button
        label={t('places.useCurrentLocation')}
        icon="crosshairs-gps"
        variant={hasPin ? 'outline' : 'primary'}
        size="small"
        isBusy={positionRequest.isBusy}
        onPress={positionRequest.run}
      />
    </ScrollView>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    container: { flex: 1, backgroundColor: colors.surfaceVariant },
    content: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      padding: spacing.xl,
    },
  });
