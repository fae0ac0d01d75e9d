import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components/ui';
import { useSignedInUser } from '../../hooks/useSignedInUser';
import { ViolationReason } from '../../services/api';
import { useStyles } from '../../theme';
import { formatDateTime } from '../../utils/dates';

export function AccountBanners() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { suspension, hiddenReason } = useSignedInUser();

  return (
    <>
      {suspension && (
        <Banner
          tone="error"
          icon="account-cancel-outline"
          title={
            suspension.until
              ? t('home.suspension.titleUntil', { until: formatDateTime(suspension.until) })
              : t('home.suspension.title')
          }
          message={t(`home.suspension.reasons.${suspension.reason ?? ViolationReason.OTHER}`)}
          style={styles.banner}
        />
      )}
      {hiddenReason && (
        <Banner
          tone="warning"
          icon="eye-off-outline"
          title={t('home.hiddenProfile.title')}
          message={t(`home.hiddenProfile.reasons.${hiddenReason}`)}
          style={styles.banner}
        />
      )}
    </>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    banner: { marginHorizontal: spacing.screenMargin, marginBottom: spacing.md },
  });
