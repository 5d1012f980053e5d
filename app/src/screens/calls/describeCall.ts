import type { CallOutcome, CallResponse } from '@/api/types';
import type { IconName } from '@/components/Icon';
import { i18n } from '@/localization/i18n';
import type { Tone } from '@/styles/colors';

type CallStatus = CallOutcome | 'inProgress' | 'unreported';

// A phone that lost power never reports how its call ended.
const MAX_CALL_DURATION_MS = 3 * 60 * 60 * 1000;

export const CALL_APPEARANCES: Record<CallStatus, { icon: IconName; tone: Tone }> = {
  inProgress: { icon: 'phone-in-talk', tone: 'primary' },
  unreported: { icon: 'call', tone: 'neutral' },
  answered: { icon: 'call', tone: 'neutral' },
  autoAnswered: { icon: 'phone-callback', tone: 'neutral' },
  missed: { icon: 'phone-missed', tone: 'warning' },
  blocked: { icon: 'block', tone: 'danger' },
  quiet: { icon: 'bedtime', tone: 'info' },
  repeatLimited: { icon: 'repeat', tone: 'info' },
  emergency: { icon: 'emergency', tone: 'danger' },
};

export function getCallStatus(call: CallResponse): CallStatus {
  const isRecent = Date.now() - Date.parse(call.startedAt) < MAX_CALL_DURATION_MS;
  return call.outcome ?? (isRecent ? 'inProgress' : 'unreported');
}

/** The name or number of the other party. */
export function getPartnerName(partner: Pick<CallResponse, 'name' | 'formattedNumber'>): string {
  return partner.name ?? partner.formattedNumber ?? i18n.t('calls.withheldNumber');
}

/** Says what happened to `call`, and which rule caused that. */
export function explainCall(call: CallResponse, name: string): string {
  const status = call.outcome ?? 'inProgress';
  if (status === 'emergency') return i18n.t(`calls.emergency.${getDialResult(call)}`, { name });

  const result = i18n.t(`calls.results.${call.direction}.${status}`, { name });
  if (call.screeningReason === null) return result;
  return `${result} ${i18n.t(`calls.reasons.${call.screeningReason}`)}`;
}

function getDialResult({ action, putThrough }: CallResponse) {
  if (!putThrough) return action === 'dialCaregivers' ? 'takenByCaregiver' : 'cancelled';
  if (action === 'confirm' || action === 'dialCaregivers' || action === 'dialSubscription') {
    return action;
  }
  return 'connect';
}
