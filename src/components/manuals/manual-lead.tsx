import IconBook2 from '@tabler/icons-react-native/IconBook2';
import type { ReactNode } from 'react';

import { pathName } from '@domain/manuals/category';
import type { Manual } from '@domain/manuals/manual';

import { useCategories } from '@/hooks/manuals/use-catalogue';

import { LeadCard } from '../templates/detail-screen';
import { IconTile } from '../ui/icon';
import { VersionFacts } from './version-facts';

export function ManualLead({ manual, children }: { manual: Manual; children?: ReactNode }) {
  return (
    <LeadCard
      leading={<IconTile icon={IconBook2} size={48} />}
      title={manual.title}
      subtitle={pathName(useCategories().data ?? [], manual.categoryId)}
    >
      <VersionFacts manual={manual} />
      {children}
    </LeadCard>
  );
}
