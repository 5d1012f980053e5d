import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { BatteryIcon } from '@/screens/phones/BatteryIcon';
import {
  describeSignal,
  formatBatteryLevel,
  formatNetworkType,
} from '@/screens/phones/phoneStatus';
import { SignalBars } from '@/screens/phones/SignalBars';

export function StatusCard() {
  const { t } = useTranslation();
  const phone = useCurrentPhone();
  const chargingLabel = t(phone.charging ? 'dashboard.charging' : 'dashboard.notCharging');
  return (
    <Card>
      <Row wrap gap="sm" justify="space-around">
        <Figure
          icon={<BatteryIcon phone={phone} />}
          value={formatBatteryLevel(phone)}
          label={phone.batteryPct === null ? t('dashboard.battery') : chargingLabel}
        />
        <Figure
          icon={<SignalBars barCount={phone.signalBars} />}
          value={formatNetworkType(phone)}
          label={describeSignal(phone)}
        />
        <Figure
          icon={<Icon name="call" color="primary" size={20} />}
          value={String(phone.callsToday)}
          label={t('dashboard.callsToday')}
        />
      </Row>
    </Card>
  );
}

function Figure({ icon, value, label }: { icon: ReactNode; value: string; label: string }) {
  return (
    <Column accessible align="center">
      <Row gap="sm">
        {icon}
        <Text variant="title">{value}</Text>
      </Row>
      <Text variant="detail" color="textMuted">
        {label}
      </Text>
    </Column>
  );
}
