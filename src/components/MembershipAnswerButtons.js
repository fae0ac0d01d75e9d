import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useInviteAnswers, useJoinRequestAnswers } from '../hooks/useMembershipAnswers';
import { useStyles } from '../theme';
import { WriteButton } from './form';
import { InlineNote } from './ui';

export function InviteAnswerButtons({ club, onAnswered }) {
  const { t } = useTranslation();
  const answers = useInviteAnswers(club, onAnswered);

  return <AnswerButtons acceptLabel={t('common.accept')} {...answers} />;
}

export function JoinRequestAnswerButtons({ club, player, onAnswered }) {
  const { t } = useTranslation();
  const answers = useJoinRequestAnswers(club, player, onAnswered);

  return <AnswerButtons acceptLabel={t('common.approve')} {...answers} />;
}

function AnswerButtons({ acceptLabel, accept, decline, args }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View>
      <View style={styles.row}>
        <WriteButton
          action={accept}
          args={args}
          label={acceptLabel}
          size="small"
          disabled={decline.isBusy}
        />
        <WriteButton
          action={decline}
          args={args}
          label={t('common.decline')}
          variant="outline"
          size="small"
          disabled={accept.isBusy}
        />
      </View>
      {accept.restriction && <InlineNote>{accept.restriction}</InlineNote>}
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  });
