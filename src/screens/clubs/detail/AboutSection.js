import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InlineNote, SectionHeader, ThemedText } from '../../../components/ui';
import { Routes } from '../../../navigation/routes';
import { ClubAction } from '../../../services/api';
import { useStyles } from '../../../theme';
import { formatMonthYear } from '../../../utils/dates';

export function AboutSection({ club }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);

  return (
    <View>
      <SectionHeader
        title={t('clubs.detail.about')}
        actionLabel={club.allowedActions.includes(ClubAction.EDIT) && t('common.edit')}
        onAction={() => navigation.navigate(Routes.EDIT_CLUB, { clubId: club.id })}
      />
      {club.description !== '' && (
        <ThemedText variant="bodySmall" color="onSurfaceVariant" style={styles.description}>
          {club.description}
        </ThemedText>
      )}
      <InlineNote icon="calendar-blank-outline">
        {t('clubs.detail.createdOn', { date: formatMonthYear(club.createdAt) })}
      </InlineNote>
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    description: { marginBottom: spacing.sm },
  });
