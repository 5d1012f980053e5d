import { Channel, type EmergencyCaregiver, type EmergencyResponse } from '@/api/types';
import type { IconName } from '@/components/Icon';
import { i18n } from '@/localization/i18n';
import type { Tone } from '@/styles/colors';
import { joinDetails } from '@/utils/text';

interface EmergencyStep {
  icon: IconName;
  /** `warning` marks a mode that cannot work as chosen. */
  tone: Tone;
  text: string;
}

/** States what `config` does with emergency dials, in the order in which it happens. */
export function listEmergencySteps(config: EmergencyResponse, seniorName: string): EmergencyStep[] {
  const overflowStep = buildOverflowStep(config, seniorName);
  const dialText = overflowStep
    ? i18n.t('emergency.summary.firstCalls', { count: config.maxRepeatPerHour })
    : i18n.t('emergency.summary.everyCall', { name: seniorName });
  const alertText = i18n.t('emergency.summary.recipients', {
    names: formatNames(listRecipients(config)),
  });
  return [
    { icon: 'emergency', tone: 'danger', text: dialText },
    ...(overflowStep ? [overflowStep] : []),
    { icon: 'notifications-active', tone: 'primary', text: alertText },
    { icon: 'phone-callback', tone: 'primary', text: i18n.t('emergency.summary.callback') },
  ];
}

export function describeChoices(config: EmergencyResponse): string {
  return joinDetails(
    i18n.t('emergency.capDetail', { count: config.maxRepeatPerHour }),
    i18n.t(`emergency.modes.${config.mode}.title`),
    formatNames(listRecipients(config)),
  );
}

/** "By notification, text and e-mail". */
export function describeChannels(channels: Channel[]): string {
  const labels = Object.values(Channel)
    .filter((channel) => channels.includes(channel))
    .map((channel) => i18n.t(`emergency.channels.${channel}`));
  return i18n.t('emergency.channelList', { channels: formatList(labels) });
}

export function listRecipients(config: EmergencyResponse): EmergencyCaregiver[] {
  return config.caregivers.filter(({ id }) => config.notifyAccountIds.includes(id));
}

/** Describes the dials above `maxRepeatPerHour`; null in the mode that treats all dials alike. */
function buildOverflowStep(config: EmergencyResponse, name: string): EmergencyStep | null {
  switch (config.mode) {
    case 'normal':
      return null;
    case 'confirm':
      return {
        icon: 'timer',
        tone: 'primary',
        text: i18n.t('emergency.summary.confirm', { name }),
      };
    case 'caregiversFirst': {
      const callees = config.caregivers.filter((caregiver) => caregiver.hasPhoneNumber);
      if (callees.length === 0) return buildWarning(i18n.t('emergency.summary.noCaregiverNumber'));
      const text = i18n.t('emergency.summary.caregiversFirst', { names: formatNames(callees) });
      return { icon: 'people', tone: 'primary', text };
    }
    case 'subscription':
      return config.subscriptionActive
        ? { icon: 'support-agent', tone: 'primary', text: i18n.t('emergency.summary.subscription') }
        : buildWarning(i18n.t('emergency.summary.subscriptionInactive'));
  }
}

function buildWarning(text: string): EmergencyStep {
  return { icon: 'warning', tone: 'warning', text };
}

function formatNames(caregivers: EmergencyCaregiver[]): string {
  return formatList(caregivers.map(({ displayName }) => displayName));
}

function formatList(items: string[]): string {
  if (items.length < 2) return items.join();
  return i18n.t('emergency.list', { items: items.slice(0, -1).join(', '), lastItem: items.at(-1) });
}
