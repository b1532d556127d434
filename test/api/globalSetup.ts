import { startSharedServers } from '../support/shared';

export default async function globalSetup() {
    globalThis.stopSharedServers = await startSharedServers(2);
}
