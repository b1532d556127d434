export { NewRequestScreen as default } from '../../src/components/form/NewRequestScreen';
