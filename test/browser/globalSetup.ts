import { startSharedServers } from '../support/shared';

export default () => startSharedServers(1);
