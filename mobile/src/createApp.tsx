import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { ServicesContext, type AppServices } from './services/appServices';

/** Each entry point hands in the services that it wants. */
export function createApp(services: AppServices): () => ReactElement {
    return function App() {
        return (
            <ServicesContext value={services}>
                <ExpoRoot context={require.context('../app')} />
            </ServicesContext>
        );
    };
}
