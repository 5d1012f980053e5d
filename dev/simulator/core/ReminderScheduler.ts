import { createStore } from 'zustand/vanilla';

import type { DeviceConfigResponse, OccurrenceReportRequest, ReminderResponse } from '@/api/types';

import type { ReportQueue } from './ReportQueue';
import type { SimulatedPhone } from './SimulatedPhone';

export interface Occurrence {
  reminder: ReminderResponse;
  occurrenceAt: string;
  shownAt: string;
}

/** Fires each reminder at the `nextOccurrenceAt` that the server computed. */
export class ReminderScheduler {
  /** `occurrences` are those not yet acknowledged, newest first. */
  readonly store = createStore<{ occurrences: Occurrence[] }>(() => ({ occurrences: [] }));
  private readonly lastFiredAtByReminderId = new Map<string, string>();

  constructor(
    private readonly phone: SimulatedPhone,
    private readonly reports: ReportQueue,
  ) {
    // A configuration that arrives just after a due instant already names the occurrence after it.
    phone.store.subscribe(({ config }, previous) => {
      if (config && config !== previous.config) this.fireDueReminders(previous.config);
    });
  }

  fireDueReminders(config: DeviceConfigResponse | null): void {
    for (const reminder of config?.reminders ?? []) {
      const { id, active, nextOccurrenceAt } = reminder;
      if (!active || !nextOccurrenceAt || Date.parse(nextOccurrenceAt) > Date.now()) continue;
      if (this.lastFiredAtByReminderId.get(id) === nextOccurrenceAt) continue;
      this.lastFiredAtByReminderId.set(id, nextOccurrenceAt);
      this.showReminder(reminder, nextOccurrenceAt);
      void this.phone.refreshConfig();
    }
  }

  showReminder(reminder: ReminderResponse, occurrenceAt = new Date().toISOString()): void {
    if (this.phone.store.getState().config?.settings.featuresOff.includes('reminders')) return;
    const occurrence = { reminder, occurrenceAt, shownAt: new Date().toISOString() };
    this.store.setState({ occurrences: [occurrence, ...this.listOtherOccurrences(reminder.id)] });
    this.reportStatus(occurrence, 'shown');
  }

  acknowledgeOccurrence(occurrence: Occurrence): void {
    this.store.setState({ occurrences: this.listOtherOccurrences(occurrence.reminder.id) });
    this.reportStatus(occurrence, 'acknowledged');
  }

  private listOtherOccurrences(reminderId: string): Occurrence[] {
    return this.store.getState().occurrences.filter(({ reminder }) => reminder.id !== reminderId);
  }

  private reportStatus(
    { reminder, occurrenceAt, shownAt }: Occurrence,
    status: OccurrenceReportRequest['status'],
  ): void {
    const body = { occurrenceAt, shownAt, status };
    this.reports.addReport({ kind: 'occurrence', reminderId: reminder.id, body });
  }
}
