import { ScrollView } from 'react-native';

/**
 * react-native-web reports a scroll once more, 100 ms after it ends. If a tap has covered the list
 * by then, that report says "at the top", and the list would come back with its rows out of view.
 * @type {typeof import('./listScroll').renderListScroll}
 */
export const renderListScroll = ({ onScroll, ...props }) => (
  <ScrollView
    {...props}
    onScroll={(event) => event.nativeEvent.layoutMeasurement.height > 0 && onScroll?.(event)}
  />
);
