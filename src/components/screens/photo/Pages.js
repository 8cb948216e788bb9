import { useEffect, useState } from 'react';
import { Image, ScrollView } from 'react-native';

import { usePhoto } from '@/components/product/Photo';
import { useLocale } from '@/components/ui/useLocale';
import { Missing, Viewer } from './Viewer';

const MOST_ZOOM = 4;
const USUAL_SHAPE = 3 / 4;

/** @param {{ name: string, label: string, width: number }} props */
function Page({ name, label, width }) {
  const { uri, onError } = usePhoto(name);
  const [aspectRatio, setAspectRatio] = useState(USUAL_SHAPE);
  useEffect(() => {
    // A file that cannot be measured fails to show too, which is reported below.
    if (uri)
      Image.getSize(
        uri,
        (across, along) => setAspectRatio(across / along),
        () => {},
      );
  }, [uri]);
  if (uri === null) return <Missing />;
  return (
    <Image
      accessible
      aria-label={label}
      source={uri ? { uri } : undefined}
      style={{ width, aspectRatio }}
      onError={onError}
    />
  );
}

/**
 * A long receipt at the screen's width, read by scrolling. The system shares one file at a time, so
 * Share takes the page that is in view.
 * @param {{ pages: string[] }} props
 */
export function Pages({ pages }) {
  const { words } = useLocale();
  const [zoom, setZoom] = useState(1);
  const [inView, setInView] = useState(0);

  /** @param {import('react-native').NativeSyntheticEvent<import('react-native').NativeScrollEvent>} event */
  function follow({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const share = contentOffset.y / Math.max(1, contentSize.height - layoutMeasurement.height);
    setInView(Math.round(Math.min(Math.max(share, 0), 1) * (pages.length - 1)));
  }

  return (
    <Viewer
      name={pages[inView]}
      shareLabel={words.photos.sharePage(inView + 1)}
      onZoom={(factor) => setZoom(Math.min(Math.max(zoom * factor, 1), MOST_ZOOM))}
    >
      {({ width }) => (
        <ScrollView tabIndex={0} scrollEventThrottle={100} onScroll={follow}>
          <ScrollView horizontal tabIndex={0} contentContainerStyle={{ flexDirection: 'column' }}>
            {pages.map((name, index) => (
              <Page
                key={name}
                name={name}
                label={words.photos.page(index + 1, pages.length)}
                width={width * zoom}
              />
            ))}
          </ScrollView>
        </ScrollView>
      )}
    </Viewer>
  );
}
