import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '../../components/query';
import { NavigationHeader, Screen } from '../../components/ui';
import { useGetMatchQuery } from '../../services/api';

/**
 * A screen that renders `children(match, query)` once the match has loaded. Without a
 * `fallbackHeader`, the `placeholder` draws its own header.
 */
export function MatchLoader({ matchId, fallbackHeader, placeholder, children }) {
  const { t } = useTranslation();
  const query = useGetMatchQuery({ matchId });
  const errorHeader = query.isError && <NavigationHeader title={t('matches.detail.title')} />;

  return (
    <Screen>
      <QueryView
        query={query}
        fallbackHeader={fallbackHeader ?? errorHeader}
        placeholder={placeholder}
        notFoundTitle={t('matches.detail.notFound')}
      >
        {latestMatch => (
          <FocusedMatch match={latestMatch}>{match => children(match, query)}</FocusedMatch>
        )}
      </QueryView>
    </Screen>
  );
}

// Ignores updates while the screen is blurred: a sent form would turn unavailable as it slides out.
function FocusedMatch({ match, children }) {
  const isFocused = useIsFocused();
  const [displayedMatch, setDisplayedMatch] = useState(match);
  if (isFocused && displayedMatch !== match) {
    setDisplayedMatch(match);
  }

  return children(displayedMatch);
}
