export { OpenRequestsScreen as default } from '../../src/components/requests/OpenRequestsScreen';
