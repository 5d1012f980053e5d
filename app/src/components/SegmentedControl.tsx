import { Chip } from './Chip';
import { Row } from './Stack';

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: { value: Value; label: string }[];
  value: Value;
  disabled?: boolean;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  disabled,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <Row role="radiogroup" aria-label={accessibilityLabel} gap="sm" wrap>
      {options.map((option) => (
        <Chip
          key={option.value}
          grow
          label={option.label}
          isSelected={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
