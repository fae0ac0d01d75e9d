import { Trans, useTranslation } from 'react-i18next';

import { TextSpan, ThemedText } from '../../components/ui';
import { getMatchClub } from './matchSelectors';

/** "Riverside XI won" or "Match drawn". Remaining props go to `ThemedText`. */
export function ResultHeadline({ match, result, ...textProps }) {
  const { t } = useTranslation();

  return (
    <ThemedText role="heading" color="primary" align="center" {...textProps}>
      {result.winnerClubId ? (
        <Trans
          i18nKey="matches.scorecard.winHeadline"
          components={{ club: <WinnerName club={getMatchClub(match, result.winnerClubId)} /> }}
        />
      ) : (
        t('matches.scorecard.draw')
      )}
    </ThemedText>
  );
}

// Trans parses interpolated values as markup, so the name is passed as a prop instead.
function WinnerName({ club }) {
  return (
    <TextSpan weight="extraBold" color="onSurface">
      {club.name}
    </TextSpan>
  );
}
