export { ConnectionScreen as default } from '@/src/screens/connection/ConnectionScreen';
