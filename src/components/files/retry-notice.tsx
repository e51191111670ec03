import IconRefresh from '@tabler/icons-react-native/IconRefresh';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/button';
import { Callout } from '../ui/callout';
import { Row } from '../ui/stack';

interface Props {
  message: string;
  /** Left out where trying again cannot help. */
  onRetry?: () => void;
  /** The button that gives up. */
  children: ReactNode;
}

/** Why something did not go out, and the two ways on. */
export function RetryNotice({ message, onRetry, children }: Props) {
  const { t } = useTranslation();
  return (
    <Callout accent="danger" message={message}>
      <Row wrap>
        {onRetry && (
          <Button kind="secondary" icon={IconRefresh} label={t('common.retry')} onPress={onRetry} />
        )}
        {children}
      </Row>
    </Callout>
  );
}
