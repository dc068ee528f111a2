import { setStringAsync } from 'expo-clipboard';
import { clipboard } from './clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

it('passes the text to the system clipboard', async () => {
  jest.mocked(setStringAsync).mockResolvedValue(true);

  await clipboard.copyText('Plan\nDiary');

  expect(setStringAsync).toHaveBeenCalledWith('Plan\nDiary');
});

it('rejects when the system refuses the text', async () => {
  jest.mocked(setStringAsync).mockResolvedValue(false);

  await expect(clipboard.copyText('Plan')).rejects.toThrow('setStringAsync resolved false');
});
