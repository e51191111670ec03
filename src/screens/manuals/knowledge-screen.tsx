import { useTranslation } from 'react-i18next';

import { LearningSection } from '@/components/learning/learning-section';
import { ManualsSection } from '@/components/manuals/manuals-section';
import { ListScreen } from '@/components/templates/list-screen';
import { Segments } from '@/components/ui/segments';
import type { TabProps } from '@/constants/routes';
import { useCan } from '@/hooks/auth/use-me';
import { useAppNavigation } from '@/hooks/ui/use-app-navigation';

const SECTIONS = ['manuals', 'learning'] as const;

export function KnowledgeScreen({ route, navigation: tab }: TabProps<'Knowledge'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const section = route.params?.section === 'learning' ? 'learning' : 'manuals';
  const writes = useCan('editor') && section === 'manuals';
  return (
    <ListScreen
      title={t('manuals.knowledge')}
      create={writes && { label: t('manuals.editor.new'), onPress: () => navigation.navigate('NewManual') }}
      toolbar={
        <Segments
          options={SECTIONS.map((value) => ({ value, label: t(`manuals.sections.${value}`) }))}
          value={section}
          onChange={(chosen) => tab.setParams({ section: chosen })}
        />
      }
    >
      {section === 'manuals' ? <ManualsSection /> : <LearningSection />}
    </ListScreen>
  );
}
