import { Image } from 'expo-image';

import { API_URL } from '../../config';
import { animations } from '../../theme';

/** A decorative cached image. `url` is a path on the API origin, or an absolute URI. */
export function RemoteImage({ url, style }) {
  const uri = url.startsWith('/') ? `${API_URL}${url}` : url;

  return (
    <Image
      alt=""
      source={{ uri }}
      recyclingKey={uri}
      cachePolicy="memory-disk"
      transition={animations.fadeDurationMs}
      style={style}
    />
  );
}
