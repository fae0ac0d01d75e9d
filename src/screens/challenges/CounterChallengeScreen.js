import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChallengeCard } from '../../components/ChallengeCard';
import { FormPlaceholder, SubmitButton } from '../../components/form';
import { QueryView } from '../../components/query';
import {
  FormLayout,
  InlineNote,
  NavigationHeader,
  Screen,
  StatusBadge,
  ThemedText,
} from '../../components/ui';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { Routes } from '../../navigation/routes';
import { useCounterChallengeMutation, useGetChallengeQuery } from '../../services/api';
import { TermFields } from './form/TermFields';
import { buildTermsRequest, buildTermValues } from './termValues';

export function CounterChallengeScreen({ route }) {
  const { t } = useTranslation();
  const { challengeId, clubId } = route.params;
  const query = useGetChallengeQuery({ challengeId });
  const header = <NavigationHeader title={t('challenges.counter.title')} variant="close" />;

  return (
    <Screen>
      <QueryView
        query={query}
        fallbackHeader={header}
        placeholder={<FormPlaceholder />}
        notFoundTitle={t('challenges.detail.notFound')}
      >
        {challenge => <CounterForm challenge={challenge} clubId={clubId} header={header} />}
      </QueryView>
    </Screen>
  );
}

function CounterForm({ challenge, clubId, header }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [counterChallenge] = useCounterChallengeMutation();
  const form = useSubmitForm({
    defaultValues: { ...buildTermValues(challenge), note: '' },
    draftKey: `counterChallenge:${challenge.id}`,
    onSubmit: (values, idempotencyHeader) =>
      counterChallenge({
        challengeId: challenge.id,
        body: { ...buildTermsRequest(values), clubId },
        ...idempotencyHeader,
      }).unwrap(),
    onSuccess: counter => navigation.popTo(Routes.CHALLENGE_DETAIL, { challengeId: counter.id }),
    successMessage: t('challenges.counter.sent'),
  });
  const footer = (
    <SubmitButton
      form={form}
      label={t('challenges.counter.submit')}
      retryMessage={t('challenges.counter.failed')}
    />
  );

  return (
    <FormLayout header={header} footer={footer}>
      <ChallengeCard
        challenge={challenge}
        badge={<StatusBadge tone="neutral" label={t('challenges.counter.currentOffer')} />}
      />
      <View>
        <ThemedText role="heading" variant="sectionTitle">
          {t('challenges.counter.heading', { club: challenge.fromClub.name })}
        </ThemedText>
        <InlineNote>{t('challenges.counter.hint')}</InlineNote>
      </View>
      <TermFields control={form.control} clubId={clubId} proposedStartAt={challenge.startAt} />
    </FormLayout>
  );
}
