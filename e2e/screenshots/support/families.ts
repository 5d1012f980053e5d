import { getAccount, updateAccount } from '@/api/generated/account';
import { logIn } from '@/api/generated/auth';
import { createContact } from '@/api/generated/contacts';
import { createGeofence } from '@/api/generated/geofences';
import { createInvite } from '@/api/generated/invites';
import { saveListedNumber } from '@/api/generated/listed-numbers';
import { pairPhone, updatePhone } from '@/api/generated/pairing';
import { getPhone } from '@/api/generated/phones';
import { createReminder } from '@/api/generated/reminders';
import type { CaregiverPhone } from '@/api/types';

import { API_URL } from '../../support/addresses';
import { addMember, createDevice, createEmailAddress, type TestAccount } from '../../support/api';
import { recordCall } from '../../support/callRecords';
import type { TestPhone } from '../../support/fixtures';

export interface Family {
  owner: TestAccount;
  comanager?: TestAccount;
  videoCaller?: TestAccount;
  seniorName: string;
}

/** Each has 40 characters, the maximum. */
const LONG_NAMES = {
  senior: 'Maria Madalena Albuquerque Featherington',
  otherSenior: 'Maximiliano Evangelista Vasconcelos Lima',
  owner: 'Alexandrina Wolfeschlegel-Montgomery Jr.',
  contact: 'Bartholomew Fitzgerald-Cholmondeley III.',
  place: 'Saint Bartholomew Community Care Centres',
};

async function logInSeededAccount(email: string): Promise<TestAccount> {
  const { token, account } = await logIn({ email, password: 'kinline-dev' }, { baseURL: API_URL });
  const requestOptions = { baseURL: API_URL, headers: { Authorization: `Bearer ${token}` } };
  return { id: account.id, email, token, requestOptions };
}

export async function logInSeededFamily(): Promise<Family> {
  return {
    owner: await logInSeededAccount('maya@example.com'),
    comanager: await logInSeededAccount('daniel@example.com'),
    videoCaller: await logInSeededAccount('leo@example.com'),
    seniorName: 'Rose',
  };
}

/** Gives `phone` one item of every kind, each with the longest name, and an emergency alert. */
export async function arrangeLongNames(owner: TestAccount, phone: TestPhone): Promise<Family> {
  const { senior: seniorName, contact: name, place } = LONG_NAMES;
  const options = owner.requestOptions;
  await updateAccount({ ...(await getAccount(options)), displayName: LONG_NAMES.owner }, options);
  const storedPhone = (await getPhone(phone.id, options)) as CaregiverPhone;
  await updatePhone(phone.id, { ...storedPhone, seniorName }, options);

  const number = '+12025550143';
  const contact = await createContact(phone.id, { name, number, videoAllowed: true }, options);
  const text = `${name} is taking you to ${place}`;
  const email = `bartholomew.fitzgerald-cholmondeley.${createEmailAddress()}`;
  const [videoCaller] = await Promise.all([
    addMember(owner, phone.id, name, { role: 'contact', contactId: contact.id }),
    createInvite(phone.id, { email, role: 'comanager' }, options),
    createReminder(phone.id, { text, time: '10:30', repeat: 'daily' }, options),
    createGeofence(phone.id, { name: place, lat: 60.1671, lng: 24.9401, radiusM: 100 }, options),
    saveListedNumber(
      phone.id,
      { listType: 'allowlist', label: place, number: '+12025550177' },
      options,
    ),
  ]);
  await recordCall(phone, { number });
  await recordCall(phone, { direction: 'out', number: '911' });

  const comanager = await addMember(owner, phone.id, name);
  const comanagerOptions = comanager.requestOptions;
  const { pairingCode } = await createDevice();
  const otherPhone = await pairPhone(
    { code: pairingCode, seniorName: LONG_NAMES.otherSenior },
    comanagerOptions,
  );
  await createInvite(otherPhone.id, { email: owner.email, role: 'comanager' }, comanagerOptions);
  return { owner, comanager, videoCaller, seniorName };
}
