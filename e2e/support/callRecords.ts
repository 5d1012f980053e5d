import { randomUUID } from 'node:crypto';

import { reportCall, startCall } from '@/api/generated/calls';
import type { CallStartRequest } from '@/api/types';

import type { TestPhone } from './fixtures';

/** Has the device ask about a call and report it. A call that connects is answered for 2 minutes. */
export async function recordCall(
  phone: TestPhone,
  overrides: Partial<CallStartRequest> = {},
): Promise<void> {
  const { requestOptions } = phone.device;
  const call: CallStartRequest = {
    id: randomUUID(),
    direction: 'in',
    number: '+12025550148',
    startedAt: new Date().toISOString(),
    ...overrides,
  };
  const { action, outcome } = await startCall(call, requestOptions);
  if (action === 'reject') return;
  await reportCall(
    call.id,
    { ...call, outcome: outcome ?? 'answered', durationSec: 120 },
    requestOptions,
  );
}
