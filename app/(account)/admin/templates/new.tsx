export { TemplateEditor as default } from '@/components/process/editor/TemplateEditor';
