import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconTile, ListItem, ModalSheet, ThemedText } from '../../../components/ui';
import { useStyles } from '../../../theme';

const UNLIMITED_LINE_COUNT = 0;

/** Quotes the first report that has a text. A sheet lists them all. */
export function ReportComments({ reports }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const comments = reports.filter(report => report.text);

  if (comments.length === 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      <ThemedText variant="subtitle" color="onSurfaceMuted" style={styles.quote}>
        {t('moderation.reviews.quote', { text: comments[0].text })}
      </ThemedText>
      {comments.length > 1 && (
        <Button
          label={t('moderation.reviews.showMore', { count: comments.length - 1 })}
          variant="text"
          size="small"
          onPress={() => setIsSheetVisible(true)}
          style={styles.button}
        />
      )}
      <ModalSheet
        isVisible={isSheetVisible}
        title={t('moderation.reviews.commentsTitle')}
        onClose={() => setIsSheetVisible(false)}
      >
        {comments.map(({ id, reason, text }) => (
          <ListItem
            key={id}
            leading={<IconTile icon="flag-outline" tone="error" />}
            title={t('moderation.reviews.quote', { text })}
            titleLineCount={UNLIMITED_LINE_COUNT}
            subtitle={t(`safety.report.reasons.${reason}`)}
          />
        ))}
      </ModalSheet>
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    quote: { flex: 1 },
    // The touch target extends into the gaps around the row.
    button: { marginVertical: -spacing.md },
  });
