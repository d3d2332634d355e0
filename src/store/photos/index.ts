export { photoEndpoints } from './photo-endpoints';
export { saveImageToLibrary, savePhotoToLibrary } from './save-to-library';
export { deleteUnreferencedPhotos, pickPhoto, takeInterruptedForm } from './pick-photo';
