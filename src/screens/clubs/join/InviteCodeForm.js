import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormTextField, SubmitButton } from '../../../components/form';
import {
  BallGraphic,
  Button,
  FormLayout,
  HeroCard,
  NavigationHeader,
  ThemedText,
} from '../../../components/ui';
import { useOpenDiscover } from '../../../hooks/useOpenDiscover';
import { useSubmitForm } from '../../../hooks/useSubmitForm';
import { DiscoverSegment } from '../../../navigation/routes';
import { api } from '../../../services/api';
import { avatarSizes, useStyles } from '../../../theme';

export function InviteCodeForm({ onValidCode }) {
  const { t } = useTranslation();
  const openDiscover = useOpenDiscover();
  const [getClubByInviteCode] = api.endpoints.getClubByInviteCode.useLazyQuery();

  const form = useSubmitForm({
    defaultValues: { code: '' },
    onSubmit: ({ code }) => getClubByInviteCode({ code }).unwrap(),
    onSuccess: (club, { code }) => onValidCode(code),
  });

  return (
    <FormLayout
      header={<NavigationHeader title={t('clubs.join.title')} />}
      footer={
        <SubmitButton
          form={form}
          label={t('clubs.join.find')}
          retryMessage={t('clubs.join.lookupFailed')}
        />
      }
    >
      <IntroductionCard />
      <FormTextField
        control={form.control}
        name="code"
        label={t('clubs.join.code')}
        placeholder={t('clubs.join.codePlaceholder')}
        hint={t('clubs.join.codeHint')}
        isProminent
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        rules={{ validate: code => code.trim() !== '' || t('clubs.join.codeRequired') }}
      />
      <Button
        label={t('clubs.join.noCode')}
        variant="text"
        size="small"
        onPress={() => openDiscover(DiscoverSegment.CLUBS)}
      />
    </FormLayout>
  );
}

function IntroductionCard() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <HeroCard style={styles.card}>
      <View style={styles.text}>
        <ThemedText variant="title">{t('clubs.join.heading')}</ThemedText>
        <ThemedText variant="bodySmall" color="onSurfaceMuted">
          {t('clubs.join.message')}
        </ThemedText>
      </View>
      <View aria-hidden>
        <BallGraphic size={avatarSizes.xxl} />
      </View>
    </HeroCard>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.xl },
    text: { flex: 1, gap: spacing.xs },
  });
