import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenuSheet, IconButton, NavigationHeader } from '../../../components/ui';
import { useMatchSharing } from '../useMatchSharing';
import { useMatchMenuActions } from './useMatchMenuActions';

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
  const [isVisible, setIsVisible] = useState(false);
  const actions = useMatchMenuActions(match, onContactPress);

  if (actions.length === 0) {
    return null;
  }

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('common.moreOptions')}
        onPress={() => setIsVisible(true)}
      />
      <ActionMenuSheet
        isVisible={isVisible}
        title={t('matches.menu.title')}
        actions={actions}
        onClose={() => setIsVisible(false)}
      />
    </>
  );
}
