import { useTranslation } from 'react-i18next';

import { IconButton, MoreOptionsButton, NavigationHeader } from '../../../components/ui';
import { useMatchMenuActions } from './useMatchMenuActions';
import { useMatchSharing } from './useMatchSharing';

export function MatchHeader({ match, onContactPress }) {
  const { t } = useTranslation();
  const { shareMatch } = useMatchSharing(match);

  return (
    <NavigationHeader
      title={t('matches.detail.title')}
      actions={
        <>
          <IconButton icon="share-variant-outline" label={t('common.share')} onPress={shareMatch} />
          {match.ownSide?.isCaptain && (
            <CaptainMenu match={match} onContactPress={onContactPress} />
          )}
        </>
      }
    />
  );
}

function CaptainMenu({ match, onContactPress }) {
  const { t } = useTranslation();
  const actions = useMatchMenuActions(match, onContactPress);

  if (actions.length === 0) {
    return null;
  }

  return <MoreOptionsButton title={t('matches.menu.title')} actions={actions} />;
}
