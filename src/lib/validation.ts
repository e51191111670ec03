import { t, type ParseKeys } from 'i18next';
import type { z } from 'zod';

/** The message shown at a field, for every schema in domain/. */
export function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'custom' && issue.params?.key) return t(issue.params.key as ParseKeys);
  if (issue.input === undefined || issue.input === null || issue.input === '')
    return t('common.problems.required');
  if (issue.code === 'invalid_format' && issue.format === 'email') return t('common.problems.email');
  if (issue.code !== 'too_small' && issue.code !== 'too_big') return t('common.problems.invalid');

  const kind = issue.origin === 'string' ? 'text' : issue.origin === 'array' ? 'list' : 'number';
  return issue.code === 'too_small'
    ? t(`common.problems.${kind}Min`, { limit: Number(issue.minimum) })
    : t(`common.problems.${kind}Max`, { limit: Number(issue.maximum) });
}
