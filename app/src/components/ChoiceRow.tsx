import { selectionAsync } from 'expo-haptics';

import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './ListRow';
import { Touchable, type DisabledProps } from './Touchable';

const ICONS = {
  radio: { on: 'radio-button-checked', off: 'radio-button-unchecked' },
  checkbox: { on: 'check-box', off: 'check-box-outline-blank' },
} as const;

interface ChoiceRowProps extends Omit<RowContentProps, 'icon' | 'tone'>, DisabledProps {
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function ChoiceRow({
  role = 'radio',
  isSelected,
  onPress,
  disabled,
  requiresConnection,
  leading,
  ...content
}: ChoiceRowProps) {
  function selectChoice() {
    void selectionAsync();
    onPress();
  }
  const indicator = (
    <Icon
      name={ICONS[role][isSelected ? 'on' : 'off']}
      color={isSelected ? 'primary' : 'textMuted'}
      size={24}
    />
  );
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={selectChoice}
      disabled={disabled}
      requiresConnection={requiresConnection}
    >
      <RowContent
        {...content}
        leading={
          <>
            {indicator}
            {leading}
          </>
        }
      />
    </Touchable>
  );
}
