import { errorCodes } from '@react-native-documents/picker';

/** The document picker rejects when its dialog is cancelled. */
export async function resolveNullOnCancel(dialogPromise) {
  try {
    return await dialogPromise;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}
