import IconFolders from '@tabler/icons-react-native/IconFolders';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { treeUnder, type Category } from '@domain/manuals/category';

import { CategoryRow } from '@/components/manuals/category-row';
import { CategorySheet } from '@/components/manuals/category-sheet';
import { DetailScreen } from '@/components/templates/detail-screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Stack } from '@/components/ui/stack';
import { useCategories } from '@/hooks/manuals/use-catalogue';

export function CategoriesScreen() {
  const { t } = useTranslation();
  const categories = useCategories();
  const [editing, setEditing] = useState<{ category?: Category }>();
  return (
    <DetailScreen
      title={t('manuals.categories.title')}
      query={categories}
      footer={
        categories.data && (
          <Button grow icon={IconPlus} label={t('manuals.categories.add')} onPress={() => setEditing({})} />
        )
      }
    >
      {(all) => (
        <Stack gap="sm">
          {all.length === 0 && (
            <EmptyState
              icon={IconFolders}
              title={t('manuals.categories.emptyTitle')}
              message={t('manuals.categories.emptyMessage')}
            />
          )}
          {treeUnder(all, null).map((category) => (
            <CategoryRow
              key={category.id}
              category={category}
              all={all}
              onEdit={() => setEditing({ category })}
            />
          ))}
          {editing && <CategorySheet {...editing} onClose={() => setEditing(undefined)} />}
        </Stack>
      )}
    </DetailScreen>
  );
}
