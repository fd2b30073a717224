export { LogTab as default } from '@/features/log/LogTab';
