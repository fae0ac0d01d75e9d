import { ImagePickerStatus } from '../../src/services/statuses';

const SAMPLE_IMAGE_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAIAAAACCAIAAAD91JpzAAAAFklEQVQI12O8/i2QgYGBkTfJkIGBAQAdDQLBcn1PYQAAAABJRU5ErkJggg==';

// Outside React Native, FormData takes a File in place of a { uri, name, type } object.
function createImage(dataUri) {
  const [, type, base64] = dataUri.match(/^data:(.+);base64,(.*)$/);
  const bytes = Uint8Array.from(atob(base64), character => character.charCodeAt(0));
  return Object.assign(new File([bytes], 'photo', { type }), { uri: dataUri });
}

export function createFakeImagePicker() {
  let result = { status: ImagePickerStatus.PICKED, image: createImage(SAMPLE_IMAGE_URI) };

  return {
    pickImage: async () => result,

    setFailure(status) {
      result = { status };
    },
  };
}
