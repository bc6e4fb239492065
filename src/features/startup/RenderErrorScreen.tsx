import { router, usePathname, type ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type PropsWithChildren } from 'react';
import { Button } from '../../ui/Button';
import { FailureScreen } from './FailureScreen';

/** The boundary of the root layout, where no navigator exists. */
export function RootErrorScreen({ retry, children }: PropsWithChildren<ErrorBoundaryProps>) {
  useEffect(() => {
    hideSplashScreen();
  }, []);
  return (
    <FailureScreen
      title="Something went wrong"
      message="This screen couldn't be shown. Your voyages haven't been changed."
    >
      <Button label="Try again" variant="primary" size="large" onPress={() => void retry()} />
      {children}
    </FailureScreen>
  );
}

/** The boundary of one route. When the planner itself fails, the way out is to open another voyage. */
export function RenderErrorScreen(props: ErrorBoundaryProps) {
  const isPlanner = usePathname() === '/';
  return (
    <RootErrorScreen {...props}>
      {isPlanner ? (
        <Button label="Open another voyage" variant="raised" size="large" onPress={() => router.replace('/voyages')} />
      ) : (
        <Button label="Back to the chart" variant="raised" size="large" onPress={() => router.dismissTo('/')} />
      )}
    </RootErrorScreen>
  );
}
