import IconBold from '@tabler/icons-react-native/IconBold';
import IconH1 from '@tabler/icons-react-native/IconH1';
import IconH2 from '@tabler/icons-react-native/IconH2';
import IconItalic from '@tabler/icons-react-native/IconItalic';
import IconLink from '@tabler/icons-react-native/IconLink';
import IconList from '@tabler/icons-react-native/IconList';
import IconListNumbers from '@tabler/icons-react-native/IconListNumbers';
import IconTable from '@tabler/icons-react-native/IconTable';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { emphasise, link, markLines, table, type Edit } from '@domain/markdown/edits';

import { IconButton } from '../ui/button';
import { Row } from '../ui/stack';

export function Toolbar({ apply, children }: { apply: (edit: Edit) => void; children?: ReactNode }) {
  const { t } = useTranslation();
  const sample = t('markdown.sampleText');
  const tools = [
    ['bold', IconBold, emphasise('**', sample)],
    ['italic', IconItalic, emphasise('*', sample)],
    // The record's title is the first level.
    ['heading', IconH1, markLines(() => '## ')],
    ['subheading', IconH2, markLines(() => '### ')],
    ['bullets', IconList, markLines(() => '- ')],
    ['numbers', IconListNumbers, markLines((index) => `${index + 1}. `)],
    ['link', IconLink, link(sample)],
    ['table', IconTable, table([1, 2, 3].map((number) => t('markdown.column', { number })))],
  ] as const;
  return (
    <Row wrap gap="none" role="group" aria-label={t('markdown.formatting')}>
      {tools.map(([name, icon, edit]) => (
        <IconButton key={name} icon={icon} label={t(`markdown.tools.${name}`)} onPress={() => apply(edit)} />
      ))}
      {children}
    </Row>
  );
}
