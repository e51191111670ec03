import { useTranslation } from 'react-i18next';

import type { CourseDraft } from '@domain/learning/course';

import { Badge } from '../../ui/badge';
import { Row } from '../../ui/stack';

/** Whether learners have a course, and whether its draft has moved on. Null is a course that is not saved yet. */
export function DraftBadges({ draft }: { draft: CourseDraft | null }) {
  const { t } = useTranslation();
  if (!draft?.published)
    return (
      <Badge
        label={t(draft?.version ? 'learning.manage.unpublished' : 'learning.manage.draft')}
        color={draft?.version ? 'grey' : 'amber'}
      />
    );
  return (
    <Row wrap gap="xs" style={{ flexShrink: 1 }}>
      <Badge label={t('learning.manage.published')} color="green" />
      {draft.revision !== draft.publishedRevision && (
        <Badge label={t('learning.manage.edited')} color="amber" />
      )}
    </Row>
  );
}
