export { RenderErrorScreen as ErrorBoundary } from '@/features/navigation/FailureScreens';
export { RootLayout as default } from '@/features/navigation/RootLayout';
