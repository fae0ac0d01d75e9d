import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request, RESULTS } from 'react-native-permissions';

import { imagePicker } from './imagePicker';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-image-picker');

const ASSET = {
  uri: 'file:///cache/photo.jpg',
  fileName: 'photo.jpg',
  type: 'image/jpeg',
  fileSize: 200_000,
  width: 1024,
};

beforeEach(() => {
  launchCamera.mockResolvedValue({ assets: [ASSET] });
  launchImageLibrary.mockResolvedValue({ assets: [ASSET] });
});

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

it('returns the image as a FormData file part', async () => {
  const result = await imagePicker.pickImage('library');

  expect(result).toEqual({
    status: 'picked',
    image: { uri: ASSET.uri, name: 'photo.jpg', type: 'image/jpeg' },
  });
});

it.each([
  ['camera', launchCamera],
  ['library', launchImageLibrary],
])('shrinks an image from the %s', async (source, launchPicker) => {
  await imagePicker.pickImage(source);

  expect(launchPicker).toHaveBeenCalledWith(
    expect.objectContaining({ mediaType: 'photo', maxWidth: 1024, maxHeight: 1024, quality: 0.8 }),
  );
});

it.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'permission_denied'],
  [{ errorCode: 'camera_unavailable' }, 'failed'],
  [{ errorCode: 'others' }, 'failed'],
  [{ assets: [{ ...ASSET, width: -1 }] }, 'failed'],
  [{ assets: [{ ...ASSET, fileSize: 15 * 1024 * 1024 + 1 }] }, 'too_large'],
])('reports the response %j as %s', async (response, expectedStatus) => {
  launchCamera.mockResolvedValue(response);

  expect(await imagePicker.pickImage('camera')).toEqual({ status: expectedStatus });
});

it('does not open a blocked camera on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  request.mockResolvedValueOnce(RESULTS.BLOCKED);

  const result = await imagePicker.pickImage('camera');

  expect(result).toEqual({ status: 'permission_denied' });
  expect(launchCamera).not.toHaveBeenCalled();
});

it('requests no camera permission on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await imagePicker.pickImage('camera');

  expect(request).not.toHaveBeenCalled();
});
