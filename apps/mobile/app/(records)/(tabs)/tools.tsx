export { ToolsTab as default } from '@/features/tools/ToolsTab';
