export { MyRequestsScreen as default } from '../src/components/requests/MyRequestsScreen';
