import { useTranslation } from 'react-i18next';

import { ProfileAvatar } from '../../../components/ProfileAvatar';
import { HeroIdentity, StatStrip, StatusBadge } from '../../../components/ui';
import { formatInteger, formatPercentage } from '../../../utils/formatters';

export function PlayerHero({ player }) {
  const { t } = useTranslation();
  const { cityRank, stats } = player;

  return (
    <>
      <HeroIdentity
        avatar={<ProfileAvatar player={player} size="hero" imageUrl={player.photoUrl} />}
        name={player.displayName}
        subtitle={player.homeLocality}
      >
        <StatusBadge tone="highlight" label={t(`cricket.roles.${player.role}`)} />
        {cityRank && (
          <StatusBadge
            label={t('players.detail.cityRank', {
              ...cityRank,
              rank: formatInteger(cityRank.rank),
            })}
          />
        )}
      </HeroIdentity>
      <StatStrip
        stats={[
          { value: stats.matchCount, label: t('common.matches') },
          { value: stats.wins, label: t('cricket.outcomes.win') },
          { value: formatPercentage(stats.winRate), label: t('players.stats.winRate') },
          { value: formatPercentage(stats.attendanceRate), label: t('players.stats.attendance') },
        ]}
      />
    </>
  );
}
