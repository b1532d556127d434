export { RequestFormScreen as default } from '../../src/components/form/RequestFormScreen';
