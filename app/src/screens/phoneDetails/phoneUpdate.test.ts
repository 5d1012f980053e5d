import { buildPhone } from '@test/resources/phones';

import { buildFormUpdate, toFormValues } from './phoneUpdate';

const INITIAL_VALUES = toFormValues(buildPhone({ version: 1 }));

test('an unedited number is sent in E.164 after the region has changed', () => {
  const update = buildFormUpdate(INITIAL_VALUES, buildPhone({ version: 2, regionCode: 'PT' }));

  expect(update).toMatchObject({ version: 2, regionCode: 'PT', number: '+12025550100' });
});

test("an unedited number does not overwrite a replacement device's", () => {
  const update = buildFormUpdate(
    INITIAL_VALUES,
    buildPhone({ version: 2, number: '+12025550199' }),
  );

  expect(update).toMatchObject({ version: 2, number: '+12025550199' });
});

test('a blank number is sent as null', () => {
  expect(buildFormUpdate({ ...INITIAL_VALUES, number: ' ' }, buildPhone()).number).toBeNull();
});

test.each([{ seniorName: 'Rosa' }, { photoUrl: '/media/1' }, { number: '+12025550199' }])(
  'a save that would overwrite %j carries the stale version',
  (changes) => {
    const values = { ...INITIAL_VALUES, number: '202 555 0123' };

    expect(buildFormUpdate(values, buildPhone({ version: 2, ...changes })).version).toBe(1);
  },
);
