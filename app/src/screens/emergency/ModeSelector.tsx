import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmergencyMode, type EmergencyResponse } from '@/api/types';
import { Badge } from '@/components/Badge';
import { ChoiceRow } from '@/components/ChoiceRow';
import { ListGroup } from '@/components/ListGroup';
import { useCurrentPhone } from '@/providers/PhoneScope';

interface ModeSelectorProps {
  draft: EmergencyResponse;
  onChange: (mode: EmergencyMode) => void;
}

export function ModeSelector({ draft, onChange }: ModeSelectorProps) {
  const { t } = useTranslation();
  const name = useCurrentPhone().seniorName;
  const hasCaregiverNumber = draft.caregivers.some((caregiver) => caregiver.hasPhoneNumber);
  const badges: Partial<Record<EmergencyMode, ReactNode>> = {
    caregiversFirst: !hasCaregiverNumber && (
      <Badge tone="neutral" label={t('emergency.noCaregiverNumber')} />
    ),
    subscription: draft.subscriptionActive ? (
      <Badge icon="check" label={t('emergency.subscriptionActive')} />
    ) : (
      <Badge tone="neutral" label={t('emergency.subscriptionInactive')} />
    ),
  };

  return (
    <View role="radiogroup" aria-label={t('emergency.modesTitle')}>
      <ListGroup title={t('emergency.modesTitle')}>
        {Object.values(EmergencyMode).map((mode) => (
          <ChoiceRow
            key={mode}
            title={t(`emergency.modes.${mode}.title`)}
            detail={t(`emergency.modes.${mode}.detail`, { name })}
            footer={badges[mode]}
            isSelected={mode === draft.mode}
            onPress={() => onChange(mode)}
          />
        ))}
      </ListGroup>
    </View>
  );
}
