import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';

import type { CommandInput, CommandName } from '@domain/commands';

import { callCommand } from '@/api-client/commands';
import type { ListSource } from '@/api-client/sources';

/** The answer of a command that only reads, asked again `every` so often while the screen is in front. A null input waits. */
export function useAsked<Name extends CommandName>(
  name: Name,
  input: CommandInput<Name> | null,
  every?: number,
) {
  return useQuery({
    queryKey: ['asked', name, input],
    queryFn: input === null ? skipToken : () => callCommand(name, input),
    staleTime: 0,
    refetchInterval: every,
    subscribed: useIsFocused(),
  });
}

/** How many records a list has in all. */
export function useTotal<Row>(source: ListSource<Row> | null): number | undefined {
  return useQuery({
    queryKey: ['asked', 'total', source?.key],
    queryFn: source ? () => source.count() : skipToken,
  }).data;
}
