import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { createCommand, listCommands } from '@/api/generated/commands';
import type { CommandRequest, CommandResponse } from '@/api/types';

import { queryKeys } from './keys';
import { refetchPhoneResources } from './phoneCache';

export function isCommandPending({ status }: CommandResponse): boolean {
  return status === 'queued' || status === 'delivered';
}

/** The phone's latest commands, newest first. */
export function useCommands(phoneId: string) {
  return useQuery({
    queryKey: queryKeys.phoneResource(phoneId, 'commands'),
    async queryFn({ client, queryKey }) {
      const previousCommands = client.getQueryData<CommandResponse[]>(queryKey) ?? [];
      const { items: commands } = await listCommands(phoneId);
      // If the telemetry event was lost, the phone would seem to have answered without a fix.
      if (hasPendingLocate(previousCommands) && !hasPendingLocate(commands)) {
        await client.invalidateQueries({ queryKey: queryKeys.phones });
      }
      return commands;
    },
  });
}

export function useCreateCommand(phoneId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: CommandRequest) => createCommand(phoneId, body),
    onSuccess: () => refetchPhoneResources(queryClient, phoneId, ['commands']),
  });
}

function hasPendingLocate(commands: CommandResponse[]): boolean {
  return commands.some((command) => command.kind === 'locate' && isCommandPending(command));
}
