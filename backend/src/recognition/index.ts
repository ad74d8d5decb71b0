export { MAX_IMAGE_BYTES } from './checkImage';
export { createRecognitionService, serverStopping } from './recognitionService';
