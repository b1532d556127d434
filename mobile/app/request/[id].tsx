export { RequestDetailScreen as default } from '../../src/components/detail/RequestDetailScreen';
