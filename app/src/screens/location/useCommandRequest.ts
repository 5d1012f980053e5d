import dayjs from 'dayjs';

import type { CommandRequest } from '@/api/types';
import { useNow } from '@/hooks/useNow';
import { isCommandPending, useCommands, useCreateCommand } from '@/queries/commands';

/** The server fails an unanswered command after 5 minutes; this leaves time to read that. */
const COMMAND_DISPLAY_MS = 10 * 60 * 1000;

/**
 * Sends a command of `kind` and follows the latest one. The state is the server's, so it outlasts
 * the screen and includes the requests of other caregivers.
 */
export function useCommandRequest(phoneId: string, kind: CommandRequest['kind']) {
  const now = useNow();
  const createCommand = useCreateCommand(phoneId);
  const command = useCommands(phoneId).data?.find(
    (candidate) =>
      candidate.kind === kind && dayjs(now).diff(candidate.createdAt) < COMMAND_DISPLAY_MS,
  );
  const isPending = createCommand.isPending || (command !== undefined && isCommandPending(command));

  return {
    isPending,
    /** The latest command, once it has been applied or has failed. */
    completedCommand: isPending ? undefined : command,
    sendCommand: () => createCommand.mutate({ kind }),
  };
}

export type CommandRequestState = ReturnType<typeof useCommandRequest>;
