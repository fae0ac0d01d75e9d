import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, EmptyView, Icon, ThemedText } from '../../components/ui';
import { usePositionRequest } from '../../hooks/usePositionRequest';
import { useStyles } from '../../theme';

export function MapUnavailableNotice({ hasPin, onPosition }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const positionRequest = usePositionRequest(onPosition);
  const title = t('places.map.unavailable.title');
  const buttonProps = {
    label: t('places.useCurrentLocation'),
    icon: 'crosshairs-gps',
    isBusy: positionRequest.isBusy,
    onPress: positionRequest.run,
  };

  // With a pin, the panel below leaves no space for an illustration.
  if (!hasPin) {
    return (
      <EmptyView
        illustration="offline"
        title={title}
        message={t('places.map.unavailable.withoutPin')}
      >
        <Button {...buttonProps} />
      </EmptyView>
    );
  }

  return (
    <ScrollView style={styles.container} contentContainerStyle={styles.content}>
      <Icon name="map-marker-off-outline" size="xl" color="onSurfaceMuted" />
      <ThemedText role="heading" variant="sectionTitle" align="center">
        {title}
      </ThemedText>
      <ThemedText variant="bodySmall" color="onSurfaceVariant" align="center">
        {t('places.map.unavailable.withPin')}
      </ThemedText>
      <Button variant="outline" size="small" {...buttonProps} />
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
