import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ThemedText } from '../../../components/ui';
import { useStyles } from '../../../theme';
import { formatPhone } from '../../../utils/formatters';

export function CodeHeading({ phone, onChangePhone }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View>
      <ThemedText role="heading" variant="tabTitle">
        {t('auth.code.title')}
      </ThemedText>
      <View style={styles.recipient}>
        <ThemedText color="onSurfaceVariant">
          {t('auth.code.sentTo', { phone: formatPhone(phone) })}
        </ThemedText>
        <Button variant="text" size="small" label={t('common.change')} onPress={onChangePhone} />
      </View>
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    recipient: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
    },
  });
