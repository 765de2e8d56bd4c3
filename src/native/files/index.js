import { createFile } from './createFile';
import { pickFile } from './pickFile';

export const files = { createFile, pickFile };
