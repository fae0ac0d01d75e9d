import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField, SubmitButton } from '../../../components/form';
import { FormLayout, NavigationHeader, SegmentedTabs } from '../../../components/ui';
import { ClubChip, ClubSwitcher } from '../ClubSwitcher';
import { BallField } from './BallField';
import { OpponentField } from './OpponentField';
import { TermFields } from './TermFields';
import { usePostChallengeForm } from './usePostChallengeForm';

/** `clubs` are those for which the user can post. Other props go to `usePostChallengeForm`. */
export function PostChallengeForm({ clubs, ...formOptions }) {
  const { t } = useTranslation();
  const { form, switchClub } = usePostChallengeForm(formOptions);
  const { control } = form;
  const [fromClub, isDirected] = useWatch({ control, name: ['fromClub', 'isDirected'] });
  const audienceOptions = [
    { value: false, label: t('challenges.post.openToAll') },
    { value: true, label: t('challenges.post.oneClub') },
  ];
  const header = (
    <NavigationHeader
      title={t('common.postChallenge')}
      variant="close"
      trailing={clubs.length === 1 && <ClubChip club={fromClub} disabled />}
    />
  );

  return (
    <FormLayout
      header={header}
      footer={
        <SubmitButton
          form={form}
          label={t('common.postChallenge')}
          retryMessage={t('challenges.post.failed')}
        />
      }
    >
      {clubs.length > 1 && (
        <ClubSwitcher
          label={t('challenges.post.postingFor')}
          clubs={clubs}
          selectedClub={fromClub}
          onChange={clubId => switchClub(clubs.find(club => club.id === clubId))}
        />
      )}
      <FormField
        as={SegmentedTabs}
        control={control}
        name="isDirected"
        role="radio"
        options={audienceOptions}
      />
      {isDirected && (
        <FormField
          as={OpponentField}
          control={control}
          name="toClub"
          fromClubId={fromClub.id}
          rules={{ required: t('challenges.post.opponentRequired') }}
        />
      )}
      <TermFields
        control={control}
        clubId={fromClub.id}
        ballField={<FormField as={BallField} control={control} name="ballType" />}
      />
    </FormLayout>
  );
}
