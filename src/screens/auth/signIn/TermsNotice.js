import { Trans, useTranslation } from 'react-i18next';

import { TextSpan, ThemedText } from '../../../components/ui';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { PRIVACY_URL, TERMS_URL } from '../../../utils/links';

export function TermsNotice() {
  const { t } = useTranslation();

  return (
    <ThemedText variant="caption" color="onSurfaceMuted" align="center">
      <Trans
        t={t}
        i18nKey="auth.termsNotice"
        components={{
          terms: <InlineLink url={TERMS_URL} />,
          privacy: <InlineLink url={PRIVACY_URL} />,
        }}
      />
    </ThemedText>
  );
}

function InlineLink({ url, children }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl(t('common.pageFailed'));

  return (
    <TextSpan role="link" color="primary" onPress={() => openUrl(url)}>
      {children}
    </TextSpan>
  );
}
