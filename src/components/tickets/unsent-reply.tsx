import { useTranslation } from 'react-i18next';

import { useCommentDraft } from '@/hooks/tickets/use-composer';

import { Callout } from '../ui/callout';
import { Text } from '../ui/text';

/** A closed ticket has no composer, so a reply that came too late is shown here, to be copied. */
export function UnsentReply({ ticketId }: { ticketId: string }) {
  const { t } = useTranslation();
  const texts = [useCommentDraft(ticketId, false), useCommentDraft(ticketId, true)].flatMap(
    ({ text }) => text.trim() || [],
  );
  if (texts.length === 0) return null;
  return (
    <Callout accent="warning" message={t('tickets.detail.tooLate')}>
      <Text selectable>{texts.join('\n\n')}</Text>
    </Callout>
  );
}
