import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow, IconTile, ListItem, Spinner } from '../../components/ui';
import { usePositionRequest } from '../../hooks/usePositionRequest';
import { useStyles } from '../../theme';

/** The alternatives to searching. They always show, because the gazetteer lacks many villages. */
export function PickerShortcuts({ kind, isCompact, onOpenMap, onPosition }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const positionRequest = usePositionRequest(onPosition);

  if (isCompact) {
    return (
      <ChipRow isScrollable>
        <Chip label={t('places.picker.chooseOnMap')} icon="map-outline" onPress={onOpenMap} />
        <Chip
          label={positionRequest.isBusy ? t('places.locating') : t('places.picker.myLocation')}
          icon="crosshairs-gps"
          disabled={positionRequest.isBusy}
          onPress={positionRequest.run}
        />
      </ChipRow>
    );
  }

  return (
    <View style={styles.shortcuts}>
      <ListItem
        title={t('places.useCurrentLocation')}
        subtitle={t(`places.picker.locationHints.${kind}`)}
        leading={<IconTile icon="crosshairs-gps" />}
        trailing={positionRequest.isBusy ? <Spinner /> : null}
        disabled={positionRequest.isBusy}
        onPress={positionRequest.run}
      />
      <ListItem
        title={t('places.picker.chooseOnMap')}
        subtitle={t('places.picker.mapReason')}
        leading={<IconTile icon="map-outline" />}
        onPress={onOpenMap}
      />
    </View>
  );
}

const createStyles = ({ colors, sizes, spacing }) =>
  StyleSheet.create({
    shortcuts: {
      marginHorizontal: spacing.screenMargin,
      marginBottom: spacing.sm,
      paddingBottom: spacing.sm,
      borderBottomWidth: sizes.border,
      borderBottomColor: colors.outline,
    },
  });
