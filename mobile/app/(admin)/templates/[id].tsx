export { TemplateEditorScreen as default } from '../../../src/components/templates/TemplateEditorScreen';
