import { ErrorBoundary } from 'react-error-boundary';

import { CrashScreen } from '@/components/screens/failure/CrashScreen';
import { reportCrash } from '@/services/actions/crashes';

/**
 * Goes around each screen and each tab, so that one that crashes leaves the others usable.
 * @param {{ children: import('react').ReactNode }} props
 */
export const ScreenBoundary = ({ children }) => (
  <ErrorBoundary FallbackComponent={CrashScreen} onError={reportCrash}>
    {children}
  </ErrorBoundary>
);
