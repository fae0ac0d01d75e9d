import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, ModalSheet } from '../../../components/ui';
import { useStyles } from '../../../theme';
import { ResultImage } from './ResultImage';
import { useMatchSharing } from './useMatchSharing';

/** Previews the result's image in a sheet, from which it is captured and shared. */
export function ShareResultButton({ match }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { shareResult } = useMatchSharing(match);
  const imageRef = useRef(null);
  const [isPreviewVisible, setIsPreviewVisible] = useState(false);

  async function shareImage() {
    await shareResult(imageRef);
    setIsPreviewVisible(false);
  }

  return (
    <>
      <Button
        label={t('matches.share.result')}
        icon="share-variant-outline"
        onPress={() => setIsPreviewVisible(true)}
      />
      <ModalSheet
        isVisible={isPreviewVisible}
        title={t('matches.share.result')}
        onClose={() => setIsPreviewVisible(false)}
      >
        {/* The card rounds only the preview: the captured view keeps square, opaque corners. */}
        <Card variant="filled" isPadded={false} style={styles.preview}>
          <ResultImage ref={imageRef} match={match} />
        </Card>
        <Button label={t('matches.share.image')} icon="image-outline" onPress={shareImage} />
      </ModalSheet>
    </>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    preview: { marginBottom: spacing.lg },
  });
