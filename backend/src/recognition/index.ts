export { MAX_IMAGE_BYTES } from './prepareImage';
export {
  createRecognitionService,
  type RecognitionService,
} from './recognitionService';
