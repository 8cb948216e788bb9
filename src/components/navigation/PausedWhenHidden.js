/**
 * On a phone a covered screen keeps its size, and shows through during a swipe back.
 * @param {{ children: import('react').ReactNode }} props
 * @returns {import('react').ReactNode}
 */
export const PausedWhenHidden = ({ children }) => children;
