import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import { ImagePickerStatus } from '../statuses';

const MAX_DIMENSION_PX = 1024;
// The server's limit. On a weak signal a larger upload times out before the server refuses it.
const MAX_FILE_SIZE_BYTES = 15 * 1024 * 1024;
const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_DIMENSION_PX,
  maxHeight: MAX_DIMENSION_PX,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

export const imagePicker = {
  /**
   * Resolves to `{ status, image? }` with an ImagePickerStatus. `image` is a FormData file part.
   *
   * @param {'camera' | 'library'} source
   */
  async pickImage(source) {
    if (source === 'library') {
      return parseResponse(await launchImageLibrary(PICKER_OPTIONS));
    }
    // Without the permission, iOS shows a black viewfinder and launchCamera reports no error.
    if (Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED) {
      return { status: ImagePickerStatus.PERMISSION_DENIED };
    }
    return parseResponse(await launchCamera(PICKER_OPTIONS));
  },
};

function parseResponse({ didCancel, errorCode, assets }) {
  if (didCancel) {
    return { status: ImagePickerStatus.CANCELLED };
  }
  if (errorCode === 'permission') {
    return { status: ImagePickerStatus.PERMISSION_DENIED };
  }
  if (errorCode) {
    return { status: ImagePickerStatus.FAILED };
  }
  return parseAsset(assets[0]);
}

// The picker returns the original of a file that it cannot shrink, and no positive width for one
// that it cannot decode.
function parseAsset({ uri, fileName, type, fileSize, width }) {
  if (width <= 0) {
    return { status: ImagePickerStatus.FAILED };
  }
  if (fileSize > MAX_FILE_SIZE_BYTES) {
    return { status: ImagePickerStatus.TOO_LARGE };
  }
  return { status: ImagePickerStatus.PICKED, image: { uri, name: fileName, type } };
}
