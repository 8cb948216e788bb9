import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState } from 'react';
import { styled, useTheme } from 'styled-components/native';

import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/layout';
import { Thumbnail } from '@/components/ui/pictures';
import { findPhotoUri, knownPhotoUri } from '@/services/photos/stored';
import { useStore } from '@/services/state/store';
import { color } from '@/styles/themes';
import { radius } from '@/styles/tokens';
import { mimeTypeOf } from '@/utils/product/photos';

const CORNER = 0.28;

/** @param {string} name */
export const groundOf = (name) => (mimeTypeOf(name) === 'image/png' ? 'paper' : 'sunken');

/**
 * @param {string} name
 * @param {string} [stagedUri] Its temporary file, where it is not saved yet.
 * @returns {{ uri: string | null | undefined, onError: () => void }} The address is null when the
 *   file is missing or its picture has reported an error, and undefined while looking.
 */
export function usePhoto(name, stagedUri) {
  const known = stagedUri ?? knownPhotoUri(name);
  const arrivals = useStore((state) => state.photoArrivals);
  // What was found out holds until more photos arrive.
  const search = `${arrivals} ${name} ${stagedUri}`;
  const [found, setFound] = useState(
    /** @type {{ search: string, uri: string | null } | null} */ (null),
  );
  useEffect(() => {
    if (known) return;
    let isWanted = true;
    findPhotoUri(name).then((uri) => isWanted && setFound({ search, uri }));
    return () => {
      isWanted = false;
    };
  }, [name, known, search]);
  return {
    uri: found?.search === search ? found.uri : known,
    onError: () => setFound({ search, uri: null }),
  };
}

/**
 * A thumbnail, which is decoration: the control around it carries the name.
 * @param {{ name: string, stagedUri?: string, size: number, width?: number, corner?: number, isWhole?: boolean, placeholder: import('react').ReactNode }} props The
 *   placeholder stands in for a file that is missing or damaged.
 */
export function Photo({
  name,
  stagedUri,
  size,
  width = size,
  corner = size * CORNER,
  isWhole,
  placeholder,
}) {
  const { colors } = useTheme();
  const { uri, onError } = usePhoto(name, stagedUri);
  if (uri === null) return placeholder;
  return (
    <Thumbnail
      uri={uri}
      onError={onError}
      resizeMode={isWhole ? 'contain' : 'cover'}
      style={{
        width,
        height: size,
        borderRadius: corner,
        backgroundColor: colors[groundOf(name)],
      }}
    />
  );
}

const Tile = styled(Stack)`
  align-items: center;
  justify-content: center;
  border-radius: ${radius.lg}px;
  background-color: ${color('sunken')};
`;

/** @param {{ size: number }} props */
export const MissingPhoto = ({ size }) => (
  <Tile testID="missing-photo" style={{ width: size, height: size }}>
    <Icon glyph={ImageOff} color="muted" size={24} />
  </Tile>
);
