import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { AdminNotices } from '@/components/home/admin-notices';
import { ClockNotice } from '@/components/home/clock-notice';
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
  const half = Math.ceil(widgets.length / 2);
  const columns =
    useLayout().tablet && widgets.length > 1 ? [widgets.slice(0, half), widgets.slice(half)] : [widgets];
  return (
    <Screen title={t('home.title')}>
      <Page width="table">
        <Greeting>
          <SearchLink />
        </Greeting>
        <ClockNotice />
        <AdminNotices />
        <FirstSteps />
        <Row gap="md" align="flex-start">
          {columns.map((column, side) => (
            <Stack key={side} grow>
              {column.map((AreaWidget, index) => (
                <AreaWidget key={index} />
              ))}
            </Stack>
          ))}
        </Row>
        <Shortcuts shortcuts={shortcuts} />
      </Page>
    </Screen>
  );
}
