import { renderHook } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { useRepeatableSave } from './useRepeatableSave';

interface Draft {
  name: string;
  version: number | null;
}

function renderSave() {
  const saveDraft = jest.fn(async ({ version }: Draft) => ({ version: (version ?? 0) + 1 }));
  return { saveDraft, saveItem: renderHook(() => useRepeatableSave(saveDraft)).result.current };
}

test('an unchanged draft is saved once', async () => {
  const { saveDraft, saveItem } = renderSave();

  await saveItem({ name: 'Ana', version: null });
  await saveItem({ name: 'Ana', version: null });

  expect(saveDraft).toHaveBeenCalledTimes(1);
});

test('a later edit uses the version of the previous save', async () => {
  const { saveDraft, saveItem } = renderSave();

  await saveItem({ name: 'Ana', version: 4 });
  await saveItem({ name: 'Anna', version: 4 });

  expect(saveDraft).toHaveBeenLastCalledWith({ name: 'Anna', version: 5 });
});

test('an edit after an unanswered create is sent as an update', async () => {
  const { saveDraft, saveItem } = renderSave();
  saveDraft.mockRejectedValueOnce(new AxiosError('Network Error'));
  await expect(saveItem({ name: 'Ana', version: null })).rejects.toThrow();

  await saveItem({ name: 'Anna', version: null });

  expect(saveDraft).toHaveBeenLastCalledWith({ name: 'Anna', version: 1 });
});
