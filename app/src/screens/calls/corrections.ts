import type {
  CallResponse,
  ContactResponse,
  ListedNumberResponse,
  SettingsUpdateRequest,
} from '@/api/types';

/** A change to how later calls of the same person are screened. */
export type Correction =
  | { kind: 'addContact' | 'allowNumber' | 'blockNumber'; number: string }
  | { kind: 'exemptContact' | 'blockContact' | 'unblockContact'; contact: ContactResponse }
  | { kind: 'unblockNumber'; listedNumberId: string };

/** Lists the corrections that would have an effect, given the phone's current lists. */
export function listCorrections(
  call: CallResponse,
  contacts: ContactResponse[],
  listedNumbers: ListedNumberResponse[],
): Correction[] {
  if (call.screeningReason === 'emergencyNumber') return [];
  const contact = contacts.find(({ id }) => id === call.contactId);
  const listedNumber = listedNumbers.find(({ number }) => number === call.number);

  // A block overrides every other rule, so nothing else helps until it is lifted.
  const unblockCorrections: Correction[] = [];
  if (contact?.blocked) unblockCorrections.push({ kind: 'unblockContact', contact });
  if (listedNumber?.listType === 'blocklist') {
    unblockCorrections.push({ kind: 'unblockNumber', listedNumberId: listedNumber.id });
  }
  if (unblockCorrections.length > 0) return unblockCorrections;

  return contact
    ? listContactCorrections(call, contact)
    : listNumberCorrections(call, { isAllowlisted: listedNumber !== undefined });
}

function listContactCorrections(call: CallResponse, contact: ContactResponse): Correction[] {
  const corrections: Correction[] = [];
  const wasHeld = call.outcome === 'quiet' || call.outcome === 'repeatLimited';
  if (wasHeld && !contact.screeningExempt) corrections.push({ kind: 'exemptContact', contact });
  if (call.direction === 'in') corrections.push({ kind: 'blockContact', contact });
  return corrections;
}

function listNumberCorrections(
  { number, video, screeningReason }: CallResponse,
  { isAllowlisted }: { isAllowlisted: boolean },
): Correction[] {
  // A video call without a contact is a caregiver's.
  if (number === null || video) return [];
  const corrections: Correction[] = [];
  // The allowlist exempts a number from `blockUnknown` only, not from quiet hours or the limit.
  if (screeningReason === 'unknownCaller' && !isAllowlisted) {
    corrections.push({ kind: 'allowNumber', number });
  }
  // A short code has no E.164 form, which a contact needs.
  if (number.startsWith('+')) corrections.push({ kind: 'addContact', number });
  corrections.push({ kind: 'blockNumber', number });
  return corrections;
}

/** The setting that decided the outcome of `call`, if one did. */
export function getDecidingSetting(call: CallResponse): keyof SettingsUpdateRequest | undefined {
  const isOutgoing = call.direction === 'out';
  switch (call.outcome) {
    case 'blocked':
      return call.screeningReason === 'unknownCaller' ? 'blockUnknown' : undefined;
    case 'quiet':
      return isOutgoing ? 'quietHoursApplyToOutgoing' : 'quietStart';
    case 'repeatLimited':
      return isOutgoing ? 'repeatLimitAppliesToOutgoing' : 'repeatLimit';
    case 'autoAnswered':
      return call.video ? 'autoAnswerVideo' : 'autoAnswer';
    default:
      return undefined;
  }
}
