import { SegmentedControl } from '@/components/SegmentedControl';
import { SliderRow } from '@/components/SliderRow';
import { SwitchRow } from '@/components/Switch';

import { ControlCard } from './ControlCard';
import { useReadingsUpdater } from './useReadingsUpdater';
import { usePhoneState } from '../simulatorContext';
import { speakText } from '../speech';

const LEVEL_OPTIONS = [5, 15, 55, 100].map((value) => ({ value, label: `${value}%` }));

export function BatteryControls() {
  const { config, readings } = usePhoneState();
  const updateReadings = useReadingsUpdater();
  const batteryPct = readings.batteryPct ?? 0;
  const setLevel = (level: number) => updateReadings({ batteryPct: level });

  function setCharging(charging: boolean) {
    updateReadings({ charging });
    if (config?.settings.announceCharging) {
      speakText(charging ? 'Your phone is charging' : 'Your phone has stopped charging');
    }
  }

  return (
    <ControlCard title="Battery" icon="battery-std">
      <SliderRow
        label="Level"
        valueText={`${batteryPct}%`}
        value={batteryPct}
        min={0}
        max={100}
        onChange={setLevel}
      />
      <SegmentedControl
        accessibilityLabel="Common levels"
        options={LEVEL_OPTIONS}
        value={batteryPct}
        onChange={setLevel}
      />
      <SwitchRow title="Charging" value={readings.charging} onChange={setCharging} />
    </ControlCard>
  );
}
