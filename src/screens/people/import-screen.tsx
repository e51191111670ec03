import IconFileImport from '@tabler/icons-react-native/IconFileImport';
import { useTranslation } from 'react-i18next';

import { ImportGuide } from '@/components/people/import-guide';
import { ImportPreview } from '@/components/people/import-preview';
import { FormScreen } from '@/components/templates/form-screen';
import type { RouteProps } from '@/constants/routes';
import { useImport, useImportSteps } from '@/hooks/people/use-import';

export function ImportScreen({ navigation }: RouteProps<'ImportPeople'>) {
  const { t } = useTranslation();
  const { chosen, choose, discard, start } = useImport();
  const frame = {
    title: t('people.import.title'),
    steps: { labels: useImportSteps(), current: chosen ? 1 : 0 },
    unsaved: false,
  };

  // The keys keep one step's failure from showing in the other.
  if (!chosen) {
    return (
      <FormScreen
        key="file"
        {...frame}
        submit={{ icon: IconFileImport, label: t('people.import.choose'), onPress: choose }}
      >
        <ImportGuide />
      </FormScreen>
    );
  }
  const { importId, name, preview } = chosen;
  const count = preview.added.count + preview.changed.count;
  const run = async () => {
    if (await start(chosen)) navigation.replace('ImportProgress', { importId });
  };
  return (
    <FormScreen
      key="preview"
      {...frame}
      others={[{ label: t('people.import.another'), onPress: discard }]}
      submit={
        count > 0
          ? { label: t('people.import.confirm', { count }), onPress: run }
          : { label: t('common.done'), onPress: () => navigation.popTo('People') }
      }
    >
      <ImportPreview name={name} preview={preview} />
    </FormScreen>
  );
}
