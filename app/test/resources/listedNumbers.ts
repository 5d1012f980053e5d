import type {
  ListedNumberListResponse,
  ListedNumberRequest,
  ListedNumberResponse,
} from '@/api/types';

import type { InMemoryApiServer } from '../InMemoryApiServer';

export function buildListedNumber(
  overrides: Partial<ListedNumberResponse> = {},
): ListedNumberResponse {
  return {
    id: 'listed-number-clinic',
    number: '+12025550188',
    formattedNumber: '(202) 555-0188',
    listType: 'allowlist',
    label: 'Clinic',
    syncStatus: 'applied',
    ...overrides,
  };
}

export function serveListedNumbers(
  api: InMemoryApiServer,
  initialItems: ListedNumberResponse[],
): void {
  let items = initialItems;
  api.handleRoute<ListedNumberListResponse>('GET /phones/:phoneId/listed-numbers', () => ({
    items,
  }));
  api.handleRoute<ListedNumberResponse, ListedNumberRequest>(
    'POST /phones/:phoneId/listed-numbers',
    ({ body }) => {
      const item = buildListedNumber({
        ...body,
        id: `listed-number-${body.number}`,
        formattedNumber: body.number,
        syncStatus: 'pending',
      });
      items = [item, ...items];
      return item;
    },
  );
  api.handleRoute('DELETE /phones/:phoneId/listed-numbers/:listedNumberId', ({ params }) => {
    items = items.filter(({ id }) => id !== params.listedNumberId);
  });
}
