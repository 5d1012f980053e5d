import { createStore, type StoreApi } from 'zustand/vanilla';

import { hasErrorCode, isConnectionError } from '@/api/errors';
import { reportCall } from '@/api/generated/calls';
import { reportOccurrence } from '@/api/generated/reminders';
import type { CallReportRequest, OccurrenceReportRequest } from '@/api/types';

import type { SimulatedPhone } from './SimulatedPhone';

export const REPORTS_STORAGE_KEY = 'pendingReports';

type Report =
  | { kind: 'call'; callId: string; body: CallReportRequest }
  | { kind: 'occurrence'; reminderId: string; body: OccurrenceReportRequest };

type PendingReport = Report & { dueAt: number };

/** Keeps call and reminder reports, across reloads too, until the server has them. */
export class ReportQueue {
  readonly store: StoreApi<{ reports: PendingReport[] }>;
  private isSending = false;

  constructor(
    private readonly phone: SimulatedPhone,
    storage: Storage,
  ) {
    const storedJson = storage.getItem(REPORTS_STORAGE_KEY) ?? '[]';
    this.store = createStore(() => ({ reports: JSON.parse(storedJson) as PendingReport[] }));
    this.store.subscribe(({ reports }) =>
      storage.setItem(REPORTS_STORAGE_KEY, JSON.stringify(reports)),
    );
  }

  /** Stores `report` at once, and sends it no earlier than `delayMs` from now. */
  addReport(report: Report, delayMs = 0): void {
    const pendingReport = { ...report, dueAt: Date.now() + delayMs };
    this.store.setState(({ reports }) => ({ reports: [...reports, pendingReport] }));
    void this.sendDueReports();
  }

  removeCallReports(callId: string): void {
    this.removeReports((report) => report.kind === 'call' && report.callId === callId);
  }

  /** Stops at the first failure that a later attempt could overcome. */
  async sendDueReports(): Promise<void> {
    const report = this.findNextReport();
    if (!report || this.isSending || !this.phone.store.getState().isConnected) return;

    this.isSending = true;
    try {
      await this.sendReport(report);
    } catch (error) {
      if (isConnectionError(error) || hasErrorCode(error, 'rateLimited')) return;
      console.error(`report refused and dropped: kind=${report.kind}`, error);
    } finally {
      this.isSending = false;
    }
    this.removeReports((candidate) => candidate === report);
    await this.sendDueReports();
  }

  /** Emergency dials go first, and otherwise the oldest. */
  private findNextReport(): PendingReport | undefined {
    const dueReports = this.store.getState().reports.filter(({ dueAt }) => dueAt <= Date.now());
    const emergencyReport = dueReports.find(
      (report) => report.kind === 'call' && report.body.outcome === 'emergency',
    );
    return emergencyReport ?? dueReports[0];
  }

  private sendReport(report: Report): Promise<void> {
    return report.kind === 'call'
      ? reportCall(report.callId, report.body, this.phone.requestOptions)
      : reportOccurrence(report.reminderId, report.body, this.phone.requestOptions);
  }

  private removeReports(isMatch: (report: PendingReport) => boolean): void {
    this.store.setState(({ reports }) => ({
      reports: reports.filter((report) => !isMatch(report)),
    }));
  }
}
