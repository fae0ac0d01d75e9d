import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePositionRequest } from '../../hooks/usePositionRequest';
import { useStyles } from '../../theme';
import { IconButton, Spinner } from '../ui';

export function LocateButton({ variant, onPosition, style }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const positionRequest = usePositionRequest(onPosition);

  return (
    <View style={[styles.container, style]}>
      {positionRequest.isBusy ? (
        <Spinner />
      ) : (
        <IconButton
          icon="crosshairs-gps"
          label={t('places.useCurrentLocation')}
          variant={variant}
          color="primary"
          onPress={positionRequest.run}
        />
      )}
    </View>
  );
}

const createStyles = ({ sizes }) =>
  StyleSheet.create({
    container: {
      width: sizes.touchTarget,
      height: sizes.control,
      alignItems: 'center',
      justifyContent: 'center',
    },
  });
