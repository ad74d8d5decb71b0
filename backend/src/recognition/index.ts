export { MAX_IMAGE_BYTES } from './checkImage';
export {
  createRecognitionService,
  serverStopping,
  type RecognitionService,
} from './recognitionService';
