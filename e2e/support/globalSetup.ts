export { startReleasePreview as default } from './releasePreview';
