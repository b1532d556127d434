export { MeScreen as default } from '../../src/components/me/MeScreen';
