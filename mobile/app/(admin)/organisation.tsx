export { OrganisationScreen as default } from '../../src/components/organisation/OrganisationScreen';
