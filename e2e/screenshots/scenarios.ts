// States of single screens. Each starts from a phone that has just been paired.
import { createContact } from '@/api/generated/contacts';
import { deletePhone, updatePhone } from '@/api/generated/pairing';
import { getPhone } from '@/api/generated/phones';
import { createReminder } from '@/api/generated/reminders';
import type { CaregiverPhone } from '@/api/types';

import type { ScreenName } from './screens';
import { waitUntilRendered } from './support/display';
import { failRequest, holdRequests } from './support/network';
import { fillField, pressFirst, type Step } from './support/steps';
import { backdateDevice, createEmailAddress, type TestAccount } from '../support/api';
import { recordCall } from '../support/callRecords';
import type { TestPhone } from '../support/fixtures';
import { goBack } from '../support/navigation';
import { addContact, changeSettings } from '../support/simulator';
import { exhaustVideoCallLimit, expectDecodedFrames } from '../support/videoCalls';

type ServerAction = (owner: TestAccount, phone: TestPhone) => Promise<unknown>;

interface Scenario {
  /** Runs before the app starts. */
  arrange?: ServerAction;
  /** Runs once the screen is open, as another caregiver's edit would. */
  editConcurrently?: ServerAction;
  hasRefusedPermissions?: boolean;
  /** Opens the simulator page, because the headless simulator has no media. */
  hasSimulatorPage?: boolean;
  steps?: Step[];
  expectedText: string | RegExp;
}

const MAX_CONTACT_COUNT = 24;

const fillContactList: ServerAction = async (owner, phone) => {
  for (let index = 1; index <= MAX_CONTACT_COUNT; index += 1) {
    const contact = { name: `Friend ${index}`, number: `+1202555${1000 + index}` };
    await createContact(phone.id, contact, owner.requestOptions);
  }
};

const addAddressBookContacts: ServerAction = async (owner, phone) => {
  await createContact(phone.id, { name: 'Alice', number: '+12025550161' }, owner.requestOptions);
  await createContact(phone.id, { name: 'Ben', number: '+12025550163' }, owner.requestOptions);
};

function editInCommandMode(commandMode: 'apply' | 'hold' | 'fail'): ServerAction {
  return async (owner, phone) => {
    await phone.device.setCommandMode(commandMode);
    await addContact(owner, phone, 'Leo');
    await changeSettings(owner, phone, { blockUnknown: true });
    const reminder = { text: 'Lunch is in the fridge', time: '12:30', repeat: 'daily' } as const;
    await createReminder(phone.id, reminder, owner.requestOptions);
  };
}

const disconnectPhone: ServerAction = async (_owner, { device }) => {
  device.disconnect();
  // Resolves after the requests in flight, which would mark the phone as seen.
  await device.synchronizeState();
  await backdateDevice(device, 45);
};
const removePhone: ServerAction = (owner, phone) => deletePhone(phone.id, owner.requestOptions);
const dialEmergencyNumber: ServerAction = (_owner, phone) =>
  recordCall(phone, { direction: 'out', number: '911' });

const enableVideoAutoAnswer: ServerAction = (owner, phone) =>
  changeSettings(owner, phone, { autoAnswer: true, autoAnswerVideo: true, autoAnswerDelaySec: 0 });
const setOwnNumber: ServerAction = async ({ requestOptions }, phone) => {
  const storedPhone = (await getPhone(phone.id, requestOptions)) as CaregiverPhone;
  await updatePhone(phone.id, { ...storedPhone, number: '+12025550100' }, requestOptions);
};

const holdContactRequests: Step = (page) => holdRequests(page, '/contacts');
const failContactRequests: Step = async (page) => {
  const releaseRequests = await holdRequests(page, '/contacts');
  releaseRequests(failRequest);
};

const TYPE_CONTACT = [fillField('Name', 'Ana'), fillField('Phone number', '202 555 0143')];
const CHOOSE_AUDIO = pressFirst('radio', 'Note with audio');
const CHOOSE_LONG_NAME = pressFirst('checkbox', 'Maria da Conceição');
const PENDING = { arrange: editInCommandMode('hold'), expectedText: 'Pending on phone' };
const FAILED = { arrange: editInCommandMode('fail'), expectedText: 'Not applied' };
const REFUSED = { hasRefusedPermissions: true, expectedText: /Open settings/i };

export const SCENARIOS: Partial<Record<ScreenName, Record<string, Scenario>>> = {
  Onboarding: {
    'second-page': { steps: ['Next'], expectedText: 'Next' },
    'last-page': { steps: ['Next', waitUntilRendered, 'Next'], expectedText: 'Get started' },
  },
  SignIn: {
    invalid: {
      steps: [fillField('E-mail', 'maya@'), fillField('Password', 'wrong'), 'Sign in'],
      expectedText: 'like',
    },
  },
  Register: {
    'code-sent': {
      steps: [
        fillField('E-mail', createEmailAddress()),
        fillField('Your name', 'Ana'),
        'Send code',
      ],
      expectedText: 'Check your e-mail',
    },
  },
  Phones: { empty: { arrange: removePhone, expectedText: 'No phones yet' }, refused: REFUSED },
  PairPhone: {
    invalid: {
      steps: [fillField('Pairing code', 'K7PM4XQ3'), fillField('Their name', 'Sam'), 'Pair phone'],
      expectedText: 'Code invalid or expired',
    },
  },
  Alerts: {
    acknowledged: { arrange: dialEmergencyNumber, steps: ["I'm on it"], expectedText: "You're on" },
    confirmation: {
      arrange: dialEmergencyNumber,
      steps: ["I'm on it", 'Mark resolved'],
      expectedText: 'Is Rose safe?',
    },
  },
  AlertChannels: { refused: REFUSED },
  Account: { confirmation: { steps: ['Sign out everywhere'], expectedText: 'All your devices' } },
  About: { licenses: { expectedText: 'Open-source libraries' } },
  ChangePassword: { invalid: { steps: ['Save password'], expectedText: /Use at least|fill this/ } },
  Dashboard: {
    'phone-offline': { arrange: disconnectPhone, expectedText: 'Last seen' },
    confirmation: { steps: ['Ring the phone'], expectedText: 'full volume' },
  },
  Contacts: {
    pending: PENDING,
    failed: FAILED,
    full: { arrange: fillContactList, expectedText: 'The phone is full' },
    'reorder-sheet': { arrange: fillContactList, steps: ['Reorder'], expectedText: 'Order on' },
  },
  ContactForm: {
    invalid: { steps: [fillField('Phone number', '555'), 'Save contact'], expectedText: 'fill' },
    saving: { steps: [...TYPE_CONTACT, holdContactRequests, 'Save contact'], expectedText: 'Save' },
    failed: {
      steps: [...TYPE_CONTACT, failContactRequests, 'Save contact'],
      expectedText: 'try again',
    },
    unsaved: { steps: [...TYPE_CONTACT, goBack], expectedText: 'Discard your changes?' },
    refused: { ...REFUSED, steps: ['Take photo'] },
  },
  ContactEditor: {
    confirmation: {
      arrange: editInCommandMode('apply'),
      steps: ['Delete contact'],
      expectedText: 'Delete Leo?',
    },
  },
  ImportContacts: {
    failed: {
      steps: [
        pressFirst('checkbox', 'Alice'),
        pressFirst('checkbox', 'Pharmacy'),
        'Add 2 contacts',
      ],
      expectedText: '1 of 2 added',
    },
    'existing-contacts': {
      arrange: addAddressBookContacts,
      steps: [pressFirst('checkbox', 'Ben')],
      expectedText: 'On the phone as Ben',
    },
    'long-name': { steps: [CHOOSE_LONG_NAME], expectedText: 'will be shortened' },
    'truncated-name': {
      steps: [CHOOSE_LONG_NAME, 'Add 1 contact'],
      expectedText: 'Name shortened',
    },
    refused: REFUSED,
    'no-match': { steps: [fillField('Search by name or number', 'zzz')], expectedText: 'No one' },
  },
  Reminders: { pending: PENDING, failed: FAILED },
  ReminderForm: {
    invalid: { steps: ['Save reminder'], expectedText: 'Please fill this in' },
    recording: { steps: [CHOOSE_AUDIO, 'Start recording'], expectedText: 'Stop recording' },
    refused: { ...REFUSED, steps: [CHOOSE_AUDIO, 'Start recording'] },
  },
  Settings: {
    pending: PENDING,
    failed: FAILED,
    'no-match': { steps: [fillField('Search settings', 'zzz')], expectedText: 'No settings found' },
  },
  RingtoneSheet: {
    conflict: {
      editConcurrently: (owner, phone) => changeSettings(owner, phone, { ringtone: 'chimes' }),
      steps: [pressFirst('radio', 'Marimba'), 'Save'],
      expectedText: 'Changed by another caregiver',
    },
  },
  RejectedCallMessage: {
    conflict: {
      editConcurrently: (owner, phone) =>
        changeSettings(owner, phone, { rejectedCallMessage: 'We will call you after lunch.' }),
      steps: [fillField('Message', 'All is well.'), 'Save'],
      expectedText: 'Changed by another caregiver',
    },
  },
  ListedNumberForm: {
    invalid: {
      steps: [fillField('Phone number', '911'), 'Allow this number'],
      expectedText: 'emergency number',
    },
  },
  Location: {
    stale: { arrange: disconnectPhone, expectedText: 'Stale' },
    pending: { arrange: disconnectPhone, steps: ['Request update'], expectedText: 'Asking' },
  },
  GeofenceForm: { invalid: { steps: ['Save safe place'], expectedText: 'Please fill this in' } },
  InviteForm: {
    invalid: { steps: [fillField('Their e-mail', 'daniel'), 'Send invite'], expectedText: 'like' },
  },
  PhoneDetails: { confirmation: { steps: ['Remove phone'], expectedText: "Remove Rose's phone?" } },
  VideoCall: {
    refused: REFUSED,
    'phone-offline': { arrange: disconnectPhone, expectedText: 'Phone offline' },
    ringing: { expectedText: 'Ringing…' },
    connected: {
      arrange: enableVideoAutoAnswer,
      hasSimulatorPage: true,
      steps: [(page) => expectDecodedFrames(page, "Rose's video")],
      expectedText: 'Hang up',
    },
    'rate-limited': {
      arrange: async (owner, phone) => {
        await setOwnNumber(owner, phone);
        await exhaustVideoCallLimit(owner, phone);
      },
      expectedText: 'Too many video calls',
    },
  },
};
