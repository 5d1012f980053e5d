import type { AxiosRequestConfig } from 'axios';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { hasErrorCode, isConnectionError } from '@/api/errors';
import { acknowledgeCommand, listDeviceCommands, sendHeartbeat } from '@/api/generated/commands';
import { getDeviceConfig } from '@/api/generated/device-config';
import { sendTelemetry } from '@/api/generated/telemetry';
import { createSocketClient, type SocketClient } from '@/api/socketClient';
import type { CommandResponse, DeviceConfigResponse, TelemetryRequest } from '@/api/types';

const HEARTBEAT_INTERVAL_MS = 60_000;
const TELEMETRY_INTERVAL_MS = 15 * 60_000;

export type Readings = Required<Omit<TelemetryRequest, 'phoneId' | 'at' | 'locatedAt'>> & {
  charging: boolean;
};

export interface SimulatedPhoneState {
  /** Null until the device is paired. */
  config: DeviceConfigResponse | null;
  readings: Readings;
  /** `hold` leaves commands unacknowledged, like a phone that is slow to apply them. */
  commandMode: 'apply' | 'hold' | 'fail';
  /** False imitates a phone that is switched off or out of coverage. */
  isConnected: boolean;
  isPlayingSound: boolean;
  isRevoked: boolean;
}

const DEFAULT_READINGS: Readings = {
  batteryPct: 78,
  charging: false,
  networkType: '4g',
  signalBars: 3,
  lat: 60.1671,
  lng: 24.9401,
  accuracyM: 40,
};

/** A managed phone's connection to the server. It uses the public device API only. */
export class SimulatedPhone {
  readonly store: StoreApi<SimulatedPhoneState>;
  readonly socket: SocketClient;
  /** Pass to a generated API function to call it as this device. */
  readonly requestOptions: AxiosRequestConfig;
  private timers: ReturnType<typeof setInterval>[] = [];
  private taskQueue = Promise.resolve();

  constructor(apiUrl: string, deviceToken: string, readings = DEFAULT_READINGS) {
    this.requestOptions = { baseURL: apiUrl, headers: { Authorization: `Bearer ${deviceToken}` } };
    this.store = createStore<SimulatedPhoneState>(() => ({
      config: null,
      readings,
      commandMode: 'apply',
      isConnected: false,
      isPlayingSound: false,
      isRevoked: false,
    }));
    this.socket = createSocketClient({
      url: apiUrl,
      getToken: () => deviceToken,
      onUnauthenticated: () => this.handleRevocation(),
      onConnectionChange: (isConnected) => {
        if (isConnected) void this.synchronizeState();
      },
    });
    this.socket.subscribe('command', () => void this.enqueueTask(() => this.processCommands()));
  }

  connect(): void {
    this.disconnect();
    this.store.setState({ isConnected: true });
    this.socket.connect();
    this.timers = [
      setInterval(() => void this.enqueueTask(() => this.sendHeartbeat()), HEARTBEAT_INTERVAL_MS),
      setInterval(() => void this.enqueueTask(() => this.sendReadings()), TELEMETRY_INTERVAL_MS),
    ];
  }

  disconnect(): void {
    this.store.setState({ isConnected: false });
    this.timers.forEach(clearInterval);
    this.socket.disconnect();
  }

  /** Catches up with the server, as a device does whenever it connects. */
  synchronizeState(): Promise<void> {
    return this.enqueueTask(async () => {
      const { paired } = await sendHeartbeat(this.requestOptions);
      if (!paired) return;
      await this.loadConfig();
      await this.sendReadings();
      await this.processCommands();
    });
  }

  refreshConfig(): Promise<void> {
    return this.enqueueTask(() => this.loadConfig());
  }

  updateReadings(changes: Partial<Readings>): Promise<void> {
    this.store.setState(({ readings }) => ({ readings: { ...readings, ...changes } }));
    return this.enqueueTask(() => this.sendReadings());
  }

  setCommandMode(commandMode: SimulatedPhoneState['commandMode']): Promise<void> {
    this.store.setState({ commandMode });
    return this.enqueueTask(() => this.processCommands());
  }

  /** Runs tasks in order while connected. The next heartbeat or connect makes up for a failure. */
  private enqueueTask(task: () => Promise<void>): Promise<void> {
    this.taskQueue = this.taskQueue
      .then(() => (this.store.getState().isConnected ? task() : undefined))
      .catch((error: unknown) => {
        if (hasErrorCode(error, 'unauthenticated')) this.handleRevocation();
        else if (!isConnectionError(error)) console.error(error);
      });
    return this.taskQueue;
  }

  private async sendHeartbeat(): Promise<void> {
    const { pendingCommandCount } = await sendHeartbeat(this.requestOptions);
    if (pendingCommandCount > 0) await this.processCommands();
  }

  private async sendReadings(): Promise<void> {
    const { config, readings } = this.store.getState();
    if (!config) return;
    await sendTelemetry(
      { ...readings, phoneId: config.phoneId, at: new Date().toISOString() },
      this.requestOptions,
    );
  }

  private async loadConfig(): Promise<void> {
    this.store.setState({ config: await getDeviceConfig(this.requestOptions) });
  }

  private async processCommands(): Promise<void> {
    const { items: commands } = await listDeviceCommands(this.requestOptions);
    const { commandMode, config } = this.store.getState();
    if (commands.length === 0 || commandMode === 'hold') return;

    if (commandMode === 'apply') await this.executeCommands(commands, { isNewlyPaired: !config });
    const status = commandMode === 'apply' ? 'applied' : 'failed';
    for (const command of commands) {
      await acknowledgeCommand(command.id, { status }, this.requestOptions);
    }
  }

  private async executeCommands(
    commands: CommandResponse[],
    { isNewlyPaired }: { isNewlyPaired: boolean },
  ): Promise<void> {
    const kinds = commands.map((command) => command.kind);
    if (kinds.some((kind) => kind.startsWith('sync'))) await this.loadConfig();
    if (kinds.includes('locate') || isNewlyPaired) await this.sendReadings();
    if (kinds.includes('playSound')) this.store.setState({ isPlayingSound: true });
  }

  private handleRevocation(): void {
    this.disconnect();
    this.store.setState({ config: null, isRevoked: true });
  }
}
