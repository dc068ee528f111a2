import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { createTestServices } from '../../../test/createTestServices';
import { StorageController } from './StorageController';

it('drops the result of a query whose last observer leaves during a reload', async () => {
  const controller = new StorageController(createTestServices());
  await controller.reopenStorage();
  const { queryClient } = controller;
  const queryFn = jest
    .fn()
    .mockResolvedValueOnce('before the write')
    .mockReturnValue(new Promise(() => undefined));
  const unsubscribe = new QueryObserver(queryClient, { queryKey: ['form'], queryFn }).subscribe(jest.fn());
  await waitFor(() => expect(queryClient.getQueryData(['form'])).toBe('before the write'));
  await controller.refreshData();

  unsubscribe();

  await waitFor(() => expect(queryClient.getQueryData(['form'])).toBeUndefined());
  await controller.closeStorage();
});
