export type { FileService, PickedFile } from './file-service';
export { fileService } from './system-files';
