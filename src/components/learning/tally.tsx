import type { Accent } from '@/constants/palette';

import { ProgressBar } from '../ui/progress-bar';
import { Stack } from '../ui/stack';
import { Text } from '../ui/text';

/** A progress bar with what it measures written beneath. */
export function Tally({ share, label, accent }: { share: number; label: string; accent?: Accent }) {
  return (
    <Stack gap="xs">
      <ProgressBar share={share} label={label} accent={accent} />
      <Text kind="caption" ink="muted">
        {label}
      </Text>
    </Stack>
  );
}
