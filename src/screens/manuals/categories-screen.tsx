import IconFolders from '@tabler/icons-react-native/IconFolders';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { treeUnder, type Category } from '@domain/manuals/category';

import { CategoryRow } from '@/components/manuals/category-row';
import { CategorySheet } from '@/components/manuals/category-sheet';
import { ListScreen } from '@/components/templates/list-screen';
import { RecordList } from '@/components/templates/record-list';
import { useCategories } from '@/hooks/manuals/use-catalogue';

export function CategoriesScreen() {
  const { t } = useTranslation();
  const categories = useCategories();
  const [editing, setEditing] = useState<{ category?: Category }>();
  const all = categories.data;
  return (
    <ListScreen
      title={t('manuals.categories.title')}
      create={{ label: t('manuals.categories.add'), onPress: () => setEditing({}) }}
    >
      <RecordList
        query={{ ...categories, data: all && treeUnder(all, null) }}
        renderRow={(category) => (
          <CategoryRow category={category} all={all ?? []} onEdit={() => setEditing({ category })} />
        )}
        empty={{
          icon: IconFolders,
          title: t('manuals.categories.emptyTitle'),
          message: t('manuals.categories.emptyMessage'),
        }}
      />
      {editing && <CategorySheet {...editing} onClose={() => setEditing(undefined)} />}
    </ListScreen>
  );
}
