import type { Manual } from '@domain/manuals/manual';

import { versionParams } from '@/constants/routes/manuals';
import { useAppNavigation } from '@/hooks/ui/use-app-navigation';

import { Card } from '../ui/card';
import { Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { VersionFacts } from './version-facts';

/** A row of the editors' lists. */
export function VersionCard({ manual, detail }: { manual: Manual; detail: string }) {
  const navigation = useAppNavigation();
  return (
    <Card onPress={() => navigation.navigate('ManualVersion', versionParams(manual))}>
      <Stack gap="sm">
        <Text kind="heading">{manual.title}</Text>
        {!!detail && (
          <Text kind="small" numberOfLines={3}>
            {detail}
          </Text>
        )}
        <VersionFacts manual={manual} />
      </Stack>
    </Card>
  );
}
