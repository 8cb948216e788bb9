import Share from 'lucide-react-native/icons/share';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState } from 'react';
import { Image } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { deferred } from '@/components/navigation/deferred';
import { usePhoto } from '@/components/product/Photo';
import { ProductGone } from '@/components/product/ProductGone';
import { Button, IconButton } from '@/components/ui/Button';
import { Fill, Row } from '@/components/ui/layout';
import { Message } from '@/components/ui/Message';
import { Spinner } from '@/components/ui/Spinner';
import { useLocale } from '@/components/ui/useLocale';
import { sharePhoto } from '@/services/photos/stored';
import { useStore } from '@/services/state/store';
import { color } from '@/styles/themes';
import { space } from '@/styles/tokens';
import { photoIn } from '@/utils/product/photos';
import { findById } from '@/utils/records/collection';

const MOST_ZOOM = 8;

const Zoomable = deferred(async () => (await import('@/components/ui/gestures')).Zoomable);

const Stage = styled(Fill)`
  overflow: hidden;
  background-color: ${color('sunken')};
`;

function Missing() {
  const { words } = useLocale();
  return <Message title={words.photos.missingTitle} message={words.photos.missing} />;
}

/** @param {{ name: string, label: string }} props */
function Viewer({ name, label }) {
  const { words } = useLocale();
  const { bottom } = useSafeAreaInsets();
  const { uri, onError } = usePhoto(name);
  const [stage, setStage] = useState({ width: 0, height: 0 });
  const zoom = useRef(
    /** @type {import('react-native-zoom-toolkit').ResumableZoomRefType | null} */ (null),
  );

  if (uri === null) return <Missing />;
  if (!uri) return <Spinner />;

  /** @param {number} factor */
  const zoomBy = (factor) => zoom.current?.zoom(zoom.current.getState().scale * factor);

  return (
    <Fill>
      <Stage
        onLayout={({ nativeEvent: { layout } }) =>
          setStage({ width: layout.width, height: layout.height })
        }
      >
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
      </Stage>
      {/* Buttons too, for a mouse and for those who cannot pinch. */}
      <Row gap="sm" style={{ padding: space.lg, paddingBottom: bottom + space.lg }}>
        <IconButton
          repeats
          glyph={ZoomOut}
          fill="accentSoft"
          label={words.photos.zoomOut}
          onPress={() => zoomBy(1 / 2)}
        />
        <IconButton
          repeats
          glyph={ZoomIn}
          fill="accentSoft"
          label={words.photos.zoomIn}
          onPress={() => zoomBy(2)}
        />
        <Fill>
          <Button glyph={Share} label={words.photos.share} onPress={() => sharePhoto(name)} />
        </Fill>
      </Row>
    </Fill>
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
  return name ? <Viewer key={name} name={name} label={words.fields[field]} /> : <Missing />;
}
