import { useTranslation } from 'react-i18next';

import { TICKET_STATUSES } from '@domain/tickets/moves';
import { CATEGORIES, PRIORITIES } from '@domain/tickets/ticket';

/** The choices of the form and of the queue's filters, each with its label. */
export function useTicketOptions() {
  const { t } = useTranslation();
  return {
    status: {
      label: t('tickets.status'),
      options: (['unresolved', ...TICKET_STATUSES] as const).map((value) => ({
        value,
        label: t(`tickets.statuses.${value}`),
      })),
    },
    category: {
      label: t('tickets.category'),
      options: CATEGORIES.map((value) => ({ value, label: t(`tickets.categories.${value}`) })),
    },
    priority: {
      label: t('tickets.priority'),
      options: PRIORITIES.map((value) => ({ value, label: t(`tickets.priorities.${value}`) })),
    },
  };
}
