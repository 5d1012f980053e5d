import { isCaregiverPhone } from './phoneCache';
import { usePhones } from './phones';

export function useAlertBadgeCount(): number {
  const phones = usePhones().data?.filter(isCaregiverPhone) ?? [];
  return phones.reduce((count, phone) => count + phone.activeAlertCount, 0);
}
