import type { SimulatedPhone } from '../core/SimulatedPhone';

export function VideoCallOverlay(_props: { phone: SimulatedPhone }) {
  return null;
}
