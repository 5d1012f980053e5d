import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ContactResponse, ListType } from '@/api/types';
import { showToast } from '@/components/Toast';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useSaveContact } from '@/queries/contacts';
import { useDeleteListedNumber, useSaveListedNumber } from '@/queries/listedNumbers';

import type { Correction } from './corrections';

/** `onFinished` is called once a correction is saved, and before another screen opens. */
export function useApplyCorrection(partnerName: string, onFinished: () => void) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const phone = useCurrentPhone();
  const saveContact = useSaveContact(phone.id);
  const saveListedNumber = useSaveListedNumber(phone.id);
  const deleteListedNumber = useDeleteListedNumber(phone.id);
  const isSaving =
    saveContact.isPending || saveListedNumber.isPending || deleteListedNumber.isPending;
  const names = { partnerName, name: phone.seniorName };

  function createCallbacks(result: 'allowed' | 'blocked' | 'unblocked') {
    return {
      onSuccess() {
        showToast(t(`calls.saved.${result}`, names));
        onFinished();
      },
    };
  }

  function saveNumber(number: string, listType: ListType) {
    saveListedNumber.mutate(
      { number, listType, fromCallRecord: true },
      createCallbacks(listType === 'allowlist' ? 'allowed' : 'blocked'),
    );
  }

  async function confirmBlocking(contact: ContactResponse) {
    const isConfirmed = await requestConfirmation({
      title: t('calls.blockTitle', names),
      message: t('calls.blockMessage', names),
      confirmLabel: t('calls.blockConfirm'),
    });
    if (isConfirmed) saveContact.mutate({ ...contact, blocked: true }, createCallbacks('blocked'));
  }

  function applyCorrection(correction: Correction) {
    switch (correction.kind) {
      case 'addContact':
        onFinished();
        return navigation.navigate('ContactForm', { phoneId: phone.id, number: correction.number });
      case 'allowNumber':
        return saveNumber(correction.number, 'allowlist');
      case 'blockNumber':
        return saveNumber(correction.number, 'blocklist');
      case 'unblockNumber':
        return deleteListedNumber.mutate(correction.listedNumberId, createCallbacks('unblocked'));
      case 'exemptContact':
        return saveContact.mutate(
          { ...correction.contact, screeningExempt: true },
          createCallbacks('allowed'),
        );
      case 'blockContact':
        return void confirmBlocking(correction.contact);
      case 'unblockContact':
        return saveContact.mutate(
          { ...correction.contact, blocked: false },
          createCallbacks('unblocked'),
        );
    }
  }

  return { applyCorrection, isSaving };
}
