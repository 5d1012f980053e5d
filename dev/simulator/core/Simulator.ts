import { CallController } from './CallController';
import { ReminderScheduler } from './ReminderScheduler';
import { ReportQueue } from './ReportQueue';
import { SimulatedClock } from './SimulatedClock';
import { SimulatedPhone } from './SimulatedPhone';

const TICK_INTERVAL_MS = 1_000;

/** A whole managed phone without its screen: the connection, calls and reminders. */
export class Simulator {
  readonly clock = new SimulatedClock();
  readonly phone: SimulatedPhone;
  readonly reports: ReportQueue;
  readonly calls: CallController;
  readonly reminders: ReminderScheduler;
  private tickTimer: ReturnType<typeof setInterval> | undefined;

  constructor(
    private readonly apiUrl: string,
    readonly deviceToken: string,
    storage: Storage,
  ) {
    this.phone = new SimulatedPhone(apiUrl, deviceToken);
    this.reports = new ReportQueue(this.phone, storage);
    this.calls = new CallController(this.phone, this.reports, this.clock);
    this.reminders = new ReminderScheduler(this.phone, this.reports);
  }

  start(): void {
    this.phone.connect();
    this.tickTimer = setInterval(() => {
      this.reminders.fireDueReminders(this.phone.store.getState().config);
      void this.reports.sendDueReports();
    }, TICK_INTERVAL_MS);
  }

  stop(): void {
    clearInterval(this.tickTimer);
    this.phone.disconnect();
  }

  /** Turns a private `/media/…` path into a source that this device can load. */
  createMediaSource(url: string) {
    return { uri: this.apiUrl + url, headers: { Authorization: `Bearer ${this.deviceToken}` } };
  }
}
