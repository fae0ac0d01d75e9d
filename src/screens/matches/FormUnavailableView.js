import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, EmptyView, NavigationHeader } from '../../components/ui';
import { Routes } from '../../navigation/routes';

/** Replaces a form whose action the server does not allow for the match `matchId`. */
export function FormUnavailableView({ matchId, title, message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <NavigationHeader variant="close" />
      <EmptyView illustration="stumps" title={title} message={message}>
        <Button
          label={t('common.viewMatch')}
          onPress={() => navigation.popTo(Routes.MATCH_DETAIL, { matchId })}
        />
      </EmptyView>
    </>
  );
}
