import { useRef } from 'react';
import { Image } from 'react-native';

import { deferred } from '@/components/navigation/deferred';
import { usePhoto } from '@/components/product/Photo';
import { ProductGone } from '@/components/product/ProductGone';
import { Spinner } from '@/components/ui/Spinner';
import { useLocale } from '@/components/ui/useLocale';
import { useStore } from '@/services/state/store';
import { pagesOf, photoIn } from '@/utils/product/photos';
import { findById } from '@/utils/records/collection';
import { Pages } from './Pages';
import { Missing, Viewer } from './Viewer';

const MOST_ZOOM = 8;

const Zoomable = deferred(async () => (await import('@/components/ui/gestures')).Zoomable);

/** @param {{ name: string, label: string }} props */
function OnePhoto({ name, label }) {
  const { words } = useLocale();
  const { uri, onError } = usePhoto(name);
  const zoom = useRef(
    /** @type {import('react-native-zoom-toolkit').ResumableZoomRefType | null} */ (null),
  );
  if (uri === null) return <Missing />;
  if (!uri) return <Spinner />;
  return (
    <Viewer
      name={name}
      shareLabel={words.photos.share}
      onZoom={(factor) => zoom.current?.zoom(zoom.current.getState().scale * factor)}
    >
      {(stage) => (
        <Zoomable ref={zoom} maxScale={MOST_ZOOM}>
          <Image
            accessible
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            resizeMethod="scale"
            style={stage}
            onError={onError}
          />
        </Zoomable>
      )}
    </Viewer>
  );
}

/** @param {import('@/components/navigation/routes').ScreenProps<'Photo'>} props */
export function PhotoScreen({
  route: {
    params: { id, field },
  },
}) {
  const { words } = useLocale();
  const product = useStore((state) => findById(state.products, id));
  if (!product) return <ProductGone />;
  const name = photoIn(product, field);
  if (!name) return <Missing />;
  const pages = pagesOf(name);
  return pages.length > 1 ? (
    <Pages key={name} pages={pages} />
  ) : (
    <OnePhoto key={name} name={name} label={words.fields[field]} />
  );
}
