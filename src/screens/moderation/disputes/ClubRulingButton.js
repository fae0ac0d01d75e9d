import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClubLogo } from '../../../components/ClubLogo';
import { Button, OptionSheet } from '../../../components/ui';
import { useRuling } from '../useRuling';

/** Sends the ruling `type` for one of `choices`, each `{ club, description? }`. */
export function ClubRulingButton({ type, matchId, choices, variant }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const ruling = useRuling(type);
  const options = choices.map(({ club, description }) => ({
    value: club.id,
    label: club.name,
    description,
    leading: <ClubLogo club={club} />,
  }));

  function sendRuling(clubId) {
    const { label } = options.find(option => option.value === clubId);
    ruling.run({ matchId, body: { clubId }, name: label });
  }

  function selectClub() {
    if (options.length === 1) {
      sendRuling(options[0].value);
    } else {
      setIsSheetVisible(true);
    }
  }

  return (
    <>
      <Button
        label={t(`moderation.rulings.labels.${type}`)}
        variant={variant}
        size="small"
        isBusy={ruling.isBusy}
        disabled={ruling.isDisabled}
        onPress={selectClub}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t(`moderation.disputes.clubQuestions.${type}`)}
        options={options}
        onChange={sendRuling}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
