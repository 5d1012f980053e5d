import { Chip } from '@/components/Chip';
import { SliderRow } from '@/components/SliderRow';
import { Row } from '@/components/Stack';

import { Caption, ControlCard } from './ControlCard';
import { useReadingsUpdater } from './useReadingsUpdater';
import { usePhoneState } from '../simulatorContext';

const LOCATIONS = [
  { label: 'Home in Helsinki', fix: { lat: 60.1671, lng: 24.9401 } },
  { label: '504 m away', fix: { lat: 60.168, lng: 24.949 } },
  { label: 'Lisbon', fix: { lat: 38.7139, lng: -9.1394 } },
  { label: 'New York', fix: { lat: 40.758, lng: -73.9855 } },
  { label: 'Sydney', fix: { lat: -33.8688, lng: 151.2093 } },
  { label: 'No fix', fix: { lat: null, lng: null } },
];

export function LocationControls() {
  const { lat, lng, accuracyM } = usePhoneState().readings;
  const updateReadings = useReadingsUpdater();
  return (
    <ControlCard title="Location" icon="location-on">
      <Row role="radiogroup" aria-label="Position" gap="sm" wrap>
        {LOCATIONS.map(({ label, fix }) => (
          <Chip
            key={label}
            grow
            label={label}
            isSelected={fix.lat === lat && fix.lng === lng}
            onPress={() => updateReadings(fix)}
          />
        ))}
      </Row>
      <Caption>{lat === null ? 'The app keeps the last position.' : `${lat}, ${lng}`}</Caption>
      <SliderRow
        label="Accuracy"
        valueText={`${accuracyM} m`}
        value={accuracyM ?? 0}
        min={5}
        max={1000}
        step={5}
        disabled={lat === null}
        onChange={(value) => updateReadings({ accuracyM: value })}
      />
    </ControlCard>
  );
}
