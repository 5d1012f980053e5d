import { listCalls } from '@/api/generated/calls';
import type { CallOutcome } from '@/api/types';

import { queryKeys } from './keys';
import { usePagedQuery } from './pagination';

/** The phone's calls, newest first. A null `outcome` selects all of them. */
export function useCalls(phoneId: string, outcome: CallOutcome | null = null) {
  return usePagedQuery([...queryKeys.phoneResource(phoneId, 'calls'), { outcome }], (cursor) =>
    listCalls(phoneId, { cursor, outcome }),
  );
}
