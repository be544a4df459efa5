export { ErrorBoundary } from '@/shell/failure-screen';
export { RootLayout as default } from '@/shell/root-layout';
