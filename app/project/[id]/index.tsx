export { PerformScreen as default } from '@/src/screens/perform/PerformScreen';
