import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { ContactResponse } from '@/api/types';
import type { IconName } from '@/components/Icon';
import { useCurrentPhone } from '@/providers/PhoneScope';
import { useReorderContacts } from '@/queries/contacts';
import { useIsOffline } from '@/stores/connection';

const MOVES = [
  { name: 'moveUp', icon: 'arrow-upward', offset: -1 },
  { name: 'moveDown', icon: 'arrow-downward', offset: 1 },
] as const;

export interface MoveAction {
  name: string;
  label: string;
  icon: IconName;
  disabled: boolean;
  moveContact: () => void;
}

export interface ContactOrder {
  contacts: ContactResponse[];
  saveOrder: (contactIds: string[]) => void;
  listMoveActions: (contact: ContactResponse) => MoveAction[];
}

/** Shows the latest requested order until it is saved; after a failure, the stored one again. */
export function useContactOrder(storedContacts: ContactResponse[]): ContactOrder {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { mutate: saveOrder, isPending, variables } = useReorderContacts(useCurrentPhone().id);
  const requestedIds = isPending ? variables : null;
  const contacts = useMemo(
    () => (requestedIds ? sortByIds(storedContacts, requestedIds) : storedContacts),
    [storedContacts, requestedIds],
  );

  function moveContact({ id, name }: ContactResponse, toIndex: number) {
    const contactIds = contacts.map((contact) => contact.id).filter((otherId) => otherId !== id);
    contactIds.splice(toIndex, 0, id);
    saveOrder(contactIds);
    AccessibilityInfo.announceForAccessibility(
      t('contacts.moved', { name, position: toIndex + 1, contactCount: contacts.length }),
    );
  }

  function listMoveActions(contact: ContactResponse): MoveAction[] {
    const index = contacts.findIndex(({ id }) => id === contact.id);
    return MOVES.map(({ name, icon, offset }) => ({
      name,
      icon,
      label: t(`contacts.${name}`, { name: contact.name }),
      disabled: isOffline || contacts[index + offset] === undefined,
      moveContact: () => moveContact(contact, index + offset),
    }));
  }

  return { contacts, saveOrder, listMoveActions };
}

function sortByIds(contacts: ContactResponse[], ids: string[]): ContactResponse[] {
  return [...contacts].sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id));
}
