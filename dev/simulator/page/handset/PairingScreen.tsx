import { SeniorButton } from '@/screens/preview/SeniorButton';
import { SeniorIcon, SeniorText } from '@/screens/preview/SeniorText';

import { HandsetScreen } from './HandsetScreen';
import { usePairingCode } from '../deviceQueries';

export function PairingScreen() {
  const { data: pairing, isError, refetch } = usePairingCode();

  if (isError) {
    return (
      <HandsetScreen
        actions={<SeniorButton icon="refresh" label="Try again" onPress={() => void refetch()} />}
      >
        <SeniorIcon name="cloud-off" color="textMuted" size={56} />
        <SeniorText>No connection to Kinline</SeniorText>
      </HandsetScreen>
    );
  }
  if (!pairing) {
    return (
      <HandsetScreen>
        <SeniorText color="textMuted">Starting…</SeniorText>
      </HandsetScreen>
    );
  }
  return (
    <HandsetScreen>
      <SeniorIcon name="phonelink-ring" color="onNeutral" size={56} />
      <SeniorText color="textMuted">Pairing code</SeniorText>
      <SeniorText selectable variant="page">
        {`${pairing.pairingCode.slice(0, 4)} ${pairing.pairingCode.slice(4)}`}
      </SeniorText>
      <SeniorText variant="body" color="textMuted">
        In the Kinline app, choose “Pair a phone” and type this code.
      </SeniorText>
    </HandsetScreen>
  );
}
