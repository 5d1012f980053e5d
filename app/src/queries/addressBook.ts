import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/services';

// The address book stays in memory, and only while a screen shows it.
const IN_MEMORY_OPTIONS = {
  meta: { isTransient: true },
  gcTime: 0,
  refetchInterval: false,
} as const;

export function useAddressBook() {
  const { addressBook } = useServices();
  return useQuery({
    ...IN_MEMORY_OPTIONS,
    queryKey: ['addressBook'],
    queryFn: () => addressBook.listEntries(),
  });
}

export function useAddressBookPhoto(entryId: string) {
  const { addressBook } = useServices();
  return useQuery({
    ...IN_MEMORY_OPTIONS,
    queryKey: ['addressBook', entryId, 'photo'],
    queryFn: () => addressBook.getPhotoUri(entryId),
  });
}
