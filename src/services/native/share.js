import { Platform } from 'react-native';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

// react-native-share appends the extension to `filename` on Android only.
const IMAGE_FILE_NAME = Platform.select({ android: 'tappa', ios: 'tappa.png' });

export const share = {
  shareText: message => openShareSheet({ message }),

  async shareViewImage(viewRef, message) {
    const url = await captureRef(viewRef, { format: 'png', result: 'data-uri' });
    await openShareSheet({ message, url, filename: IMAGE_FILE_NAME });
  },

  shareJsonFile(fileName, data) {
    const url = `data:application/json;base64,${encodeBase64(JSON.stringify(data, null, 2))}`;
    return openShareSheet({ urls: [url], filenames: [fileName] });
  },
};

async function openShareSheet(options) {
  // The library's Android FileProvider exposes the internal cache directory, not the external one.
  await Share.open({ ...options, failOnCancel: false, useInternalStorage: true });
}

function encodeBase64(text) {
  const utf8Bytes = new TextEncoder().encode(text);
  return btoa(Array.from(utf8Bytes, byte => String.fromCharCode(byte)).join(''));
}
