import { useTranslation } from 'react-i18next';

import { stateOf, type DeletionRequest } from '@domain/privacy/deletion';

import { Badge } from '../ui/badge';

const colors = { pending: 'amber', deleting: 'blue', done: 'green', rejected: 'grey' } as const;

export function RequestBadge({ request }: { request: DeletionRequest }) {
  const { t } = useTranslation();
  const state = stateOf(request);
  return <Badge label={t(`privacy.states.${state}`)} color={colors[state]} />;
}
