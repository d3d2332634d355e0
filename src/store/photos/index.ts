export { photoEndpoints } from './photo-endpoints';
export { saveImageToLibrary, savePhotoToLibrary } from './save-to-library';
export { deleteUnreferencedPhotos } from './delete-unreferenced';
export { pickPhoto, takeInterruptedForm } from './pick-photo';
