import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ContactResponse } from '@/api/types';
import { useApiForm } from '@/hooks/useApiForm';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useRepeatableSave } from '@/hooks/useRepeatableSave';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useSaveContact, type ContactDraft } from '@/queries/contacts';
import { useCreateInvite, useMembers } from '@/queries/members';

export interface ContactFormOptions {
  contactId: string;
  /** Undefined until a new contact is stored. */
  contact: ContactResponse | undefined;
  initialNumber?: string;
}

/** Saves the contact, and then invites its video caller if an address was entered. */
export function useContactForm({ contactId, contact, initialNumber = '' }: ContactFormOptions) {
  const { t } = useTranslation();
  const phone = useCurrentPhone();
  const { mutateAsync: saveDraft } = useSaveContact(phone.id, { hasInlineErrors: true });
  const saveContact = useRepeatableSave<ContactDraft>(saveDraft);
  const createInvite = useCreateInvite(phone.id);
  const requestConfirmation = useConfirmation();
  const { data: members } = useMembers(phone.id);
  const videoCallers = members?.filter((member) => member.contactId === contactId) ?? [];

  const form = useApiForm(
    {
      version: contact?.version ?? null,
      name: contact?.name ?? '',
      number: contact?.formattedNumber ?? initialNumber,
      photoUrl: contact?.photoUrl ?? null,
      videoAllowed: contact?.videoAllowed ?? false,
      screeningExempt: contact?.screeningExempt ?? false,
      blocked: contact?.blocked ?? false,
      email: '',
    },
    async ({ email, ...values }) => {
      await saveContact({ ...values, id: contactId });
      if (canVideoCall(values) && videoCallers.length === 0 && email.trim() !== '') {
        await createInvite.mutateAsync({ role: 'contact', contactId, email });
      }
    },
  );
  const isVideoOn = useWatch({ control: form.methods.control, compute: canVideoCall });

  async function confirmAndSubmit() {
    const mayHaveCaller = members === undefined || videoCallers.length > 0;
    if (contact && canVideoCall(contact) && !isVideoOn && mayHaveCaller) {
      const isConfirmed = await requestConfirmation({
        title: t('contacts.endAccessTitle', { name: contact.name }),
        message: t('contacts.endAccessMessage', { name: phone.seniorName }),
        confirmLabel: t('contacts.endAccess'),
      });
      if (!isConfirmed) return;
    }
    createInvite.reset();
    form.submit();
  }

  return {
    form: { ...form, submit: () => void confirmAndSubmit() },
    isVideoOn,
    videoCallers,
    hasInviteFailed: createInvite.isError,
  };
}

function canVideoCall(contact: Pick<ContactResponse, 'videoAllowed' | 'blocked'>): boolean {
  return contact.videoAllowed && !contact.blocked;
}
