import { shareAsync } from 'expo-sharing';
import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('declares the PDF type in the form of both platforms', async () => {
  await sharing.sharePdf('file:///cache/uuid/Report.pdf');

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/uuid/Report.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});
