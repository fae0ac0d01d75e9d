import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SubmitButton } from '../../components/form';
import { Button, FormLayout, ThemedText } from '../../components/ui';
import { useSignedInUser } from '../../hooks/useSignedInUser';
import { useSignOut } from '../../hooks/useSignOut';
import { useStyles } from '../../theme';
import { formatPhone } from '../../utils/formatters';
import { ProfileFields } from './form/ProfileFields';
import { ProfilePhotoField } from './form/ProfilePhotoField';
import { useProfileForm } from './form/useProfileForm';

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const styles = useStyles(createStyles);
  const { suspension } = useSignedInUser();
  const form = useProfileForm();

  return (
    <FormLayout
      header={<View style={{ height: insets.top }} />}
      footer={
        <SubmitButton
          form={form}
          label={t('players.setup.submit')}
          retryMessage={t('players.form.saveFailed')}
          isAllowedWhenSuspended
        />
      }
    >
      <View style={styles.row}>
        <View style={styles.text}>
          <ThemedText role="heading" variant="tabTitle">
            {t('players.setup.title')}
          </ThemedText>
          <ThemedText variant="bodySmall" color="onSurfaceMuted">
            {t('players.setup.subtitle')}
          </ThemedText>
        </View>
        {!suspension && <ProfilePhotoField control={form.control} isCompact />}
      </View>
      <ProfileFields control={form.control} />
      <SignOutRow />
    </FormLayout>
  );
}

function SignOutRow() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { phone } = useSignedInUser();
  const { signOut, isBusy } = useSignOut();

  return (
    <View style={styles.row}>
      <ThemedText variant="subtitle" color="onSurfaceMuted" style={styles.text}>
        {t('players.setup.signedInAs', { phone: formatPhone(phone) })}
      </ThemedText>
      <Button
        variant="text"
        size="small"
        label={t('common.signOut')}
        isBusy={isBusy}
        onPress={signOut}
      />
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.sm },
    text: { flex: 1 },
  });
