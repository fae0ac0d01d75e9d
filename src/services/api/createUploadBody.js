/** Builds the multipart `body` of an upload endpoint from an image picker result. */
export function createUploadBody(image) {
  const body = new FormData();
  body.append('file', image);
  return body;
}
