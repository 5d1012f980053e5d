import { useStore } from 'zustand';

import type { NetworkType } from '@/api/types';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SliderRow } from '@/components/SliderRow';
import { SwitchRow } from '@/components/Switch';

import { Caption, ControlCard } from './ControlCard';
import { useReadingsUpdater } from './useReadingsUpdater';
import type { SimulatedPhoneState } from '../../core/SimulatedPhone';
import { usePhoneState, useSimulator } from '../simulatorContext';

const MAX_SIGNAL_BARS = 4;
const NETWORK_OPTIONS: { value: NetworkType; label: string }[] = [
  { value: 'none', label: 'None' },
  { value: '2g', label: '2G' },
  { value: '3g', label: '3G' },
  { value: '4g', label: '4G' },
  { value: '5g', label: '5G' },
  { value: 'wifi', label: 'Wi-Fi' },
];
const COMMAND_MODE_OPTIONS: { value: SimulatedPhoneState['commandMode']; label: string }[] = [
  { value: 'apply', label: 'Apply' },
  { value: 'hold', label: 'Hold' },
  { value: 'fail', label: 'Fail' },
];

export function ConnectionControls() {
  const { phone, reports } = useSimulator();
  const { readings, isConnected, commandMode } = usePhoneState();
  const reportCount = useStore(reports.store, (state) => state.reports.length);
  const updateReadings = useReadingsUpdater();
  return (
    <ControlCard title="Connection" icon="cell-tower">
      <SwitchRow
        title="Connected to Kinline"
        detail={reportCount > 0 ? `Waiting to upload: ${reportCount}` : 'Nothing waiting to upload'}
        value={isConnected}
        onChange={(isOn) => (isOn ? phone.connect() : phone.disconnect())}
      />
      <SegmentedControl
        accessibilityLabel="Network"
        options={NETWORK_OPTIONS}
        value={readings.networkType ?? 'none'}
        onChange={(networkType) => updateReadings({ networkType })}
      />
      <SliderRow
        label="Signal"
        valueText={`${readings.signalBars} of ${MAX_SIGNAL_BARS}`}
        value={readings.signalBars ?? 0}
        min={0}
        max={MAX_SIGNAL_BARS}
        onChange={(signalBars) => updateReadings({ signalBars })}
      />
      <Caption>What the phone does with changes from the app</Caption>
      <SegmentedControl
        accessibilityLabel="Commands"
        options={COMMAND_MODE_OPTIONS}
        value={commandMode}
        onChange={(mode) => void phone.setCommandMode(mode)}
      />
    </ControlCard>
  );
}
