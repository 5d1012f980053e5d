import { usePhones } from './phones';

/** Returns a function that asks the server, because a stale cached flag must not refuse a call. */
export function usePhoneOnlineCheck(phoneId: string): () => Promise<boolean> {
  const { refetch } = usePhones();
  return async () => {
    const { data: phones } = await refetch({ throwOnError: true });
    return phones?.some((phone) => phone.id === phoneId && phone.online) ?? false;
  };
}
