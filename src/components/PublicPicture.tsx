import {createContext, useContext, type ReactElement} from 'react';
import {Image, type ImageProps} from 'react-native';

export const ApiBaseUrlContext = createContext('');

interface Props extends Omit<ImageProps, 'source'> {
  /** A member's `photoPath` or a team's `logoPath`, which need no signed URL. */
  path: string;
}

export function PublicPicture({path, ...imageProps}: Props): ReactElement {
  const apiBaseUrl = useContext(ApiBaseUrlContext);
  return (
    <Image accessibilityIgnoresInvertColors source={{uri: apiBaseUrl + path}} {...imageProps} />
  );
}
