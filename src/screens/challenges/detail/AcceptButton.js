import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WriteButton } from '../../../components/form';
import { Banner, Card, Icon, ThemedText } from '../../../components/ui';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { Routes } from '../../../navigation/routes';
import { api } from '../../../services/api';
import { useStyles } from '../../../theme';
import { joinDetails } from '../../../utils/formatters';
import { formatTerms } from '../../../utils/terms';

export function AcceptButton({ challenge, actingClub: { club, acceptWarnings } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accept = useWriteAction(api.endpoints.acceptChallenge, {
    confirmation: {
      title: t('challenges.accept.title', { opponent: challenge.fromClub.name }),
      message: t('challenges.accept.message', { club: club.name }),
      confirmLabel: t('challenges.accept.confirm'),
      cancelLabel: t('common.notNow'),
      children: <AcceptanceSummary challenge={challenge} warnings={acceptWarnings} />,
    },
    onSuccess: match =>
      navigation.replace(Routes.MATCH_DETAIL, { matchId: match.id, isNewlyAccepted: true }),
  });

  return (
    <WriteButton
      action={accept}
      args={{ challengeId: challenge.id, body: { clubId: club.id } }}
      label={t('common.accept')}
    />
  );
}

function AcceptanceSummary({ challenge, warnings }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { time, overs, venue, fee } = formatTerms(challenge);
  const ball = t(`challenges.terms.balls.${challenge.ballType}`);

  return (
    <>
      {warnings.map(warning => (
        <Banner key={warning} tone="warning" message={t(`challenges.accept.warnings.${warning}`)} />
      ))}
      <Card variant="filled" style={styles.terms}>
        <TermLine icon="calendar" text={time} />
        <TermLine icon="cricket" text={joinDetails(overs, ball)} />
        <TermLine icon="map-marker-outline" text={venue} />
        <TermLine icon="currency-inr" text={t('challenges.accept.entryFee', { fee })} />
      </Card>
    </>
  );
}

function TermLine({ icon, text }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.line}>
      <Icon name={icon} color="primary" />
      <ThemedText variant="bodySmall" weight="semiBold" numberOfLines={2} style={styles.text}>
        {text}
      </ThemedText>
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    terms: { gap: spacing.sm },
    line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    text: { flex: 1 },
  });
