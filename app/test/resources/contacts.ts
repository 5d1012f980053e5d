import type {
  ContactCreateRequest,
  ContactListResponse,
  ContactOrderRequest,
  ContactResponse,
  ContactUpdateRequest,
} from '@/api/types';

import type { InMemoryApiServer } from '../InMemoryApiServer';
import { PHONE_ID } from './phones';
import { saveVersionedItem } from './versions';

export function buildContact(overrides: Partial<ContactResponse> = {}): ContactResponse {
  return {
    id: 'contact-leo',
    phoneId: PHONE_ID,
    name: 'Leo',
    number: '+12025550133',
    formattedNumber: '(202) 555-0133',
    extension: null,
    photoUrl: null,
    position: 0,
    blocked: false,
    videoAllowed: false,
    screeningExempt: false,
    version: 1,
    syncStatus: 'applied',
    updatedAt: '2027-01-01T00:00:00Z',
    ...overrides,
  };
}

export function serveContacts(api: InMemoryApiServer, contacts: ContactResponse[]): void {
  const listContacts = (): ContactListResponse => ({
    items: contacts,
    maxCount: 24,
    syncStatus: contacts.at(-1)?.syncStatus ?? 'applied',
  });
  api.handleRoute('GET /phones/:phoneId/contacts', listContacts);
  api.handleRoute<ContactListResponse, ContactOrderRequest>(
    'PUT /phones/:phoneId/contact-order',
    ({ body: { contactIds } }) => {
      contacts.sort(
        (first, second) => contactIds.indexOf(first.id) - contactIds.indexOf(second.id),
      );
      return listContacts();
    },
  );
  api.handleRoute<ContactResponse, ContactCreateRequest>(
    'POST /phones/:phoneId/contacts',
    ({ body }) => {
      const contact = buildContact({ ...body, syncStatus: 'pending' });
      contacts.push(contact);
      return contact;
    },
  );
  api.handleRoute<ContactResponse, ContactUpdateRequest>(
    'PUT /phones/:phoneId/contacts/:contactId',
    ({ params, body }) =>
      saveVersionedItem(
        contacts.find(({ id }) => id === params.contactId),
        body,
      ),
  );
  api.handleRoute('DELETE /phones/:phoneId/contacts/:contactId', ({ params }) => {
    contacts.splice(
      contacts.findIndex(({ id }) => id === params.contactId),
      1,
    );
  });
}
