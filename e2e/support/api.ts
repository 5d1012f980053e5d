// Arranges test data through the real API.
import { randomUUID } from 'node:crypto';

import type { AxiosRequestConfig } from 'axios';

import { registerAccount, requestCode } from '@/api/generated/auth';
import { registerDevice } from '@/api/generated/devices';
import { acceptInvite, createInvite } from '@/api/generated/invites';
import { sendRequest } from '@/api/httpClient';
import type { InviteRequest } from '@/api/types';

import { API_URL } from './addresses';
import { SimulatedPhone } from '../../dev/simulator/core/SimulatedPhone';

const ANONYMOUS_OPTIONS = { baseURL: API_URL };

export interface TestAccount {
  id: string;
  email: string;
  token: string;
  /** Pass to a generated API function to call it as this account. */
  requestOptions: AxiosRequestConfig;
}

interface OutboxMessage {
  channel: 'email' | 'sms' | 'push';
  to: string;
  text: string;
}

export function createEmailAddress(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export async function listOutbox(to: string): Promise<OutboxMessage[]> {
  const request = { ...ANONYMOUS_OPTIONS, url: '/dev/outbox', params: { to } };
  return (await sendRequest<{ items: OutboxMessage[] }>(request)).items;
}

export async function readEmailCode(email: string): Promise<string> {
  const [message] = await listOutbox(email);
  const code = message?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`newest message has no code: to=${email}`);
  return code;
}

export async function createAccount(displayName: string, password?: string): Promise<TestAccount> {
  const email = createEmailAddress();
  await requestCode({ email }, ANONYMOUS_OPTIONS);
  const code = await readEmailCode(email);
  const { token, account } = await registerAccount(
    { email, code, displayName, password },
    ANONYMOUS_OPTIONS,
  );
  return {
    id: account.id,
    email,
    token,
    requestOptions: { baseURL: API_URL, headers: { Authorization: `Bearer ${token}` } },
  };
}

/** Registers a device in America/New_York, region US. It is neither paired nor connected. */
export async function createDevice() {
  const registration = { timeZone: 'America/New_York', regionCode: 'US', number: '+12025550100' };
  const { deviceToken, pairingCode } = await registerDevice(registration, ANONYMOUS_OPTIONS);
  return { device: new SimulatedPhone(API_URL, deviceToken), deviceToken, pairingCode };
}

export async function backdateDevice(device: SimulatedPhone, minutes: number): Promise<void> {
  await sendRequest(
    { method: 'POST', url: '/dev/backdate', data: { minutes } },
    device.requestOptions,
  );
}

export async function addMember(
  inviter: TestAccount,
  phoneId: string,
  displayName: string,
  invite: Omit<InviteRequest, 'email'> = { role: 'comanager' },
): Promise<TestAccount> {
  const member = await createAccount(displayName);
  const { id } = await createInvite(
    phoneId,
    { ...invite, email: member.email },
    inviter.requestOptions,
  );
  await acceptInvite(id, member.requestOptions);
  return member;
}
