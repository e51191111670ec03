import IconArchive from '@tabler/icons-react-native/IconArchive';
import IconFilePencil from '@tabler/icons-react-native/IconFilePencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { pathName } from '@domain/manuals/category';

import { draftsSource, withdrawnSource } from '@/api-client/manuals';
import { VersionCard } from '@/components/manuals/version-card';
import { ListScreen } from '@/components/templates/list-screen';
import { RecordList } from '@/components/templates/record-list';
import { Segments } from '@/components/ui/segments';
import type { RouteProps } from '@/constants/routes';
import { usePagedList } from '@/hooks/data/use-paged-list';
import { useCategories } from '@/hooks/manuals/use-catalogue';

const VIEWS = ['drafts', 'withdrawn'] as const;

/** The manuals that staff cannot see. */
export function DraftsScreen({ navigation }: RouteProps<'ManualDrafts'>) {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('drafts');
  const categories = useCategories().data ?? [];
  const query = usePagedList(view === 'drafts' ? draftsSource : withdrawnSource);
  return (
    <ListScreen
      title={t('manuals.drafts.shortcut')}
      create={{ label: t('manuals.editor.new'), onPress: () => navigation.navigate('NewManual') }}
      toolbar={
        <Segments
          options={VIEWS.map((value) => ({ value, label: t(`manuals.${value}.title`) }))}
          value={view}
          onChange={setView}
        />
      }
    >
      <RecordList
        query={query}
        topWith={view}
        renderRow={(manual) => (
          <VersionCard manual={manual} detail={pathName(categories, manual.categoryId)} />
        )}
        empty={{
          icon: view === 'drafts' ? IconFilePencil : IconArchive,
          title: t(`manuals.${view}.emptyTitle`),
          message: t(`manuals.${view}.emptyMessage`),
        }}
      />
    </ListScreen>
  );
}
