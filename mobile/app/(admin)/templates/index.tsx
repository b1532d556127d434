export { TemplatesScreen as default } from '../../../src/components/templates/TemplatesScreen';
