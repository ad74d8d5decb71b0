export { type PickedFile, withPickedFile } from './pickedFile';
