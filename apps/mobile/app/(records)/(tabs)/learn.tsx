export { LearnTab as default } from '@/features/learn/LearnTab';
