import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { FirstSteps } from '@/components/home/first-steps';
import { Greeting } from '@/components/home/greeting';
import { Shortcuts, type Shortcut } from '@/components/home/shortcuts';
import { SearchLink } from '@/components/search/search-link';
import { Page } from '@/components/templates/page';
import { Screen } from '@/components/templates/screen';
import { Row, Stack } from '@/components/ui/stack';
import { useLayout } from '@/hooks/ui/use-layout';

export function HomeScreen({ widgets, shortcuts }: { widgets: ComponentType[]; shortcuts: Shortcut[] }) {
  const { t } = useTranslation();
  const columns = useLayout().tablet && widgets.length > 1 ? [0, 1] : [0];
  // The left column has the taller cards, so an odd one out goes to the right.
  const columnOf = (index: number) =>
    index === widgets.length - 1 ? columns.length - 1 : index % columns.length;
  return (
    <Screen title={t('home.title')}>
      <Page width="table">
        <Greeting>
          <SearchLink />
        </Greeting>
        <FirstSteps />
        <Row gap="md" align="flex-start">
          {columns.map((column) => (
            <Stack key={column} grow>
              {widgets.map((AreaWidget, index) => columnOf(index) === column && <AreaWidget key={index} />)}
            </Stack>
          ))}
        </Row>
        <Shortcuts shortcuts={shortcuts} />
      </Page>
    </Screen>
  );
}
