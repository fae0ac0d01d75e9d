import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PlayerListItem } from '../../../components/PlayerListItem';
import { Button, ButtonRow, Card } from '../../../components/ui';
import { useStyles } from '../../../theme';
import { formatPhone } from '../../../utils/formatters';

// WhatsApp takes the E.164 number without its plus sign.
function buildWhatsAppUrl(phone) {
  return `https://wa.me/${phone.replace('+', '')}`;
}

export function ContactCard({ contact: { player, phone }, onOpenUrl }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <Card style={styles.card}>
      <PlayerListItem player={player} subtitle={formatPhone(phone)} />
      <ButtonRow>
        <Button
          label={t('matches.contact.whatsApp')}
          icon="whatsapp"
          variant="tonal"
          size="small"
          onPress={() => onOpenUrl(buildWhatsAppUrl(phone))}
        />
        <Button
          label={t('matches.contact.call')}
          icon="phone"
          size="small"
          onPress={() => onOpenUrl(`tel:${phone}`)}
        />
      </ButtonRow>
    </Card>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    card: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  });
