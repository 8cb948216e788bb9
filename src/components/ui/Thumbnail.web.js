/**
 * react-native-web's Image draws three elements and renders again as it loads, which a list feels.
 * @type {typeof import('./Thumbnail').Thumbnail}
 */
export const Thumbnail = ({ uri, style, onError }) =>
  uri ? (
    <img
      alt=""
      src={uri}
      decoding="async"
      draggable={false}
      style={{ ...style, objectFit: 'cover' }}
      onError={onError}
    />
  ) : (
    <div style={style} />
  );
