import { useMemo } from 'react';

import { splitSections } from '@domain/markdown/sections';

import { useGradually } from '@/hooks/ui/use-gradually';

import { Stack } from '../ui/stack';
import { MarkdownView } from './markdown-view';

const PARTS_AT_ONCE = 12;

/** A body of any length inside a page that already scrolls: its start shows at once, and the rest follows. */
export function LongMarkdown({ body }: { body: string }) {
  const parts = useMemo(() => splitSections(body).flatMap((section) => section.parts), [body]);
  const shown = useGradually(parts.length, PARTS_AT_ONCE);
  return (
    <Stack gap="snug">
      {parts.slice(0, shown).map((part, index) => (
        <MarkdownView key={index} body={part} />
      ))}
    </Stack>
  );
}
