import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RestrictionNote, WriteButton } from '../../../components/form';
import { Banner, ModalSheet, ThemedText } from '../../../components/ui';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { useSignedInUser } from '../../../hooks/useSignedInUser';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { api } from '../../../services/api';
import { useStyles } from '../../../theme';
import { formatPhone } from '../../../utils/formatters';
import { getOpponent, getWriteArgs } from '../matchSelectors';
import { ContactCard } from './ContactCard';

/** The numbers that the opposing captains shared, and the consent to share the viewer's own. */
export function ContactSheet({ match, isVisible, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const openUrl = useOpenUrl(t('matches.contact.openFailed'));
  const { phone } = useSignedInUser();
  const { isPhoneShared, opponentContacts } = match.ownSide;
  const hasContacts = opponentContacts.length > 0;
  const visibility = isPhoneShared ? 'shared' : 'private';
  const values = { opponent: getOpponent(match).name, phone: formatPhone(phone) };
  const setSharing = useWriteAction(api.endpoints.setPhoneSharing, {
    successMessage: isPhoneShared ? t('matches.contact.stopped') : t('matches.contact.started'),
    isAllowedWhenSuspended: isPhoneShared,
  });

  function toggleSharing() {
    onClose();
    setSharing.run({ ...getWriteArgs(match), body: { isShared: !isPhoneShared } });
  }

  function openContactApp(url) {
    onClose();
    openUrl(url);
  }

  return (
    <ModalSheet isVisible={isVisible} title={t('matches.contact.title')} onClose={onClose}>
      <View style={styles.content}>
        {opponentContacts.map(contact => (
          <ContactCard key={contact.player.id} contact={contact} onOpenUrl={openContactApp} />
        ))}
        {!hasContacts && (
          <Banner
            tone="neutral"
            icon="phone-off-outline"
            message={t('matches.contact.empty', values)}
          />
        )}
        <View style={styles.consent}>
          <ThemedText weight="bold">{t(`matches.contact.consentTitles.${visibility}`)}</ThemedText>
          <ThemedText variant="bodySmall" color="onSurfaceVariant">
            {t(`matches.contact.consentMessages.${visibility}`, values)}
          </ThemedText>
        </View>
        <WriteButton
          action={setSharing}
          label={isPhoneShared ? t('matches.contact.stop') : t('matches.contact.start')}
          variant={isPhoneShared || hasContacts ? 'outline' : 'primary'}
          onPress={toggleSharing}
        />
        <RestrictionNote restriction={setSharing.restriction} />
      </View>
    </ModalSheet>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    content: { gap: spacing.md },
    consent: { gap: spacing.xs, marginTop: spacing.xs },
  });
