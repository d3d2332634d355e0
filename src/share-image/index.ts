// Nothing here loads Skia. The renderer is in ./load-renderer.
export { describeImage } from './describe-image';
export { IMAGE_SIZE } from './layout/geometry';
