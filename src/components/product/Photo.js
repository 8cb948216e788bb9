import { useTheme } from 'styled-components/native';

import { Thumbnail } from '@/components/ui/Thumbnail';
import { usePhoto } from '@/services/actions/photos';

const CORNER = 0.28;

/**
 * A square thumbnail, which is decoration: the control around it carries the name.
 * @param {{ name: string, stagedUri?: string, size: number, placeholder: import('react').ReactNode }} props The
 *   placeholder stands in for a file that is missing or damaged.
 */
export function Photo({ name, stagedUri, size, placeholder }) {
  const { colors } = useTheme();
  const { uri, onError } = usePhoto(name, stagedUri);
  if (uri === null) return placeholder;
  return (
    <Thumbnail
      uri={uri}
      onError={onError}
      style={{
        width: size,
        height: size,
        borderRadius: size * CORNER,
        backgroundColor: colors.sunken,
      }}
    />
  );
}
