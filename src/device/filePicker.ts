import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { FilePickerService, PickedFile, PickedFileKind } from '../services/FilePickerService';
import { files } from './files';

// Providers label CSV and backup files inconsistently, so those are checked by content instead.
const PICKER_TYPES: Record<PickedFileKind, string> = {
  pdf: types.pdf,
  spreadsheet: types.allFiles,
  backup: types.allFiles,
};

function isCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}

function createPickedFile({ uri, name, size }: DocumentPickerResponse): PickedFile {
  // iOS has already copied the file, and keepLocalCopy moves that copy. Android's URI is the user's original.
  let copyUri = Platform.OS === 'ios' ? uri : null;
  return {
    name: name ?? 'Untitled',
    byteCount: size,
    async createLocalCopy() {
      // A fixed file name, because the user's can identify a patient or contain a path separator.
      const [result] = await keepLocalCopy({
        files: [{ uri, fileName: 'import' }],
        destination: 'cachesDirectory',
      });
      if (result.status === 'error') {
        // copyError can quote the file's name, so only the reason that callers act on is passed along.
        const reason = /ENOSPC|enough space/i.test(result.copyError) ? 'ENOSPC' : 'an unknown error';
        throw new Error(`keepLocalCopy failed with ${reason} for a file with byteCount ${size}`);
      }
      copyUri = result.localUri;
      return copyUri;
    },
    async deleteCopies() {
      if (copyUri !== null) await files.deleteTemporaryFile(copyUri);
    },
  };
}

export const filePicker: FilePickerService = {
  async pickFiles({ kind, allowsMultiple }) {
    try {
      const responses = await pick({
        // In 'open' mode iOS returns the user's original, which createPickedFile would move or delete.
        mode: 'import',
        type: [PICKER_TYPES[kind]],
        allowMultiSelection: allowsMultiple,
      });
      return responses.map(createPickedFile);
    } catch (error) {
      if (isCancellation(error)) return [];
      throw error;
    }
  },
  async saveFile({ uri, fileName, mimeType }) {
    try {
      const [result] = await saveDocuments({ sourceUris: [uri], fileName, mimeType, copy: true });
      if (result.error !== null) throw new Error(`saveDocuments failed: ${result.error}`);
      return true;
    } catch (error) {
      if (isCancellation(error)) return false;
      throw error;
    }
  },
};
