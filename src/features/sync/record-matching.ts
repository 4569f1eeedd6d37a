export { containsSearchWords } from '@/lib/text';
