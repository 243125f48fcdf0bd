export { RootLayout as default } from '@/src/screens/root/RootLayout';
export { RouteErrorBoundary as ErrorBoundary } from '@/src/screens/root/RouteErrorBoundary';

// A link into the app keeps the list of shows underneath, so Back always has a destination.
export const unstable_settings = { anchor: 'index' };
