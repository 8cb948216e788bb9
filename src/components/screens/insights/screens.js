// One chunk for both, so that the rules which they share stay out of start-up.
export { FigureScreen } from './FigureScreen';
export { InsightsScreen } from './InsightsScreen';
