import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CreateClubButton, PostChallengeButton } from '../../components/CreateButtons';
import { Button, EmptyView } from '../../components/ui';
import { usePreferences } from '../../hooks/usePreferences';
import { useSignedInUser } from '../../hooks/useSignedInUser';
import { DiscoverSegment, Routes } from '../../navigation/routes';
import { formatDistance, formatInteger } from '../../utils/formatters';

export function NoMatchesView({ isCaptain, recruitingClubCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const radius = formatDistance(usePreferences().discoverRadiusKm);
  const hasClub = useSignedInUser().clubs.length > 0;
  const openDiscover = segment => navigation.navigate(Routes.DISCOVER, { segment });

  if (isCaptain) {
    return (
      <EmptyView title={t('home.empty.title')} message={t('home.empty.captainHint')}>
        <PostChallengeButton />
        <Button
          label={t('home.empty.findOpponent')}
          variant="tonal"
          onPress={() => openDiscover(DiscoverSegment.CLUBS)}
        />
      </EmptyView>
    );
  }

  if (hasClub) {
    return (
      <EmptyView title={t('home.empty.title')} message={t('home.empty.memberHint')}>
        <Button
          label={t('home.empty.findChallenge')}
          onPress={() => openDiscover(DiscoverSegment.CHALLENGES)}
        />
      </EmptyView>
    );
  }

  const message =
    recruitingClubCount > 0
      ? t('home.empty.recruitingClubs', {
          count: recruitingClubCount,
          replace: { count: formatInteger(recruitingClubCount), radius },
        })
      : t('home.empty.noRecruitingClubs', { radius });

  return (
    <EmptyView title={t('home.empty.title')} message={message}>
      <Button label={t('common.findClub')} onPress={() => openDiscover(DiscoverSegment.CLUBS)} />
      <CreateClubButton variant="tonal" />
    </EmptyView>
  );
}
