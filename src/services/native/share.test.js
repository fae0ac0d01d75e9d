import { Platform } from 'react-native';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

import { share } from './share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

it('shares text and does not treat a dismissal as a failure', async () => {
  await share.shareText('Join Riverside XI');

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ message: 'Join Riverside XI', failOnCancel: false }),
  );
});

it('shares a PNG of the view from internal storage', async () => {
  const viewRef = { current: 1 };
  captureRef.mockResolvedValue('data:image/png;base64,AAAA');

  await share.shareViewImage(viewRef, 'Riverside XI won');

  expect(captureRef).toHaveBeenCalledWith(viewRef, { format: 'png', result: 'data-uri' });
  expect(Share.open.mock.lastCall[0]).toMatchObject({
    message: 'Riverside XI won',
    url: 'data:image/png;base64,AAAA',
    filename: Platform.select({ android: 'tappa', ios: 'tappa.png' }),
    useInternalStorage: true,
  });
});

it('shares a named JSON file in UTF-8', async () => {
  await share.shareJsonFile('tappa-data.json', { displayName: 'प्रिया' });

  const [{ urls, filenames }] = Share.open.mock.lastCall;
  const [header, base64] = urls[0].split(',');
  expect(filenames).toEqual(['tappa-data.json']);
  expect(header).toBe('data:application/json;base64');
  expect(JSON.parse(Buffer.from(base64, 'base64'))).toEqual({ displayName: 'प्रिया' });
});

it('rejects when the share sheet fails', async () => {
  Share.open.mockRejectedValueOnce(new Error('not_available'));

  await expect(share.shareText('Join Riverside XI')).rejects.toThrow('not_available');
});
