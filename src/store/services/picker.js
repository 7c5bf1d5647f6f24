import { getDocumentAsync } from 'expo-document-picker';

/** The system's file picker. In a browser the same library opens the browser's own. */
export const createPicker = () => ({
  /**
   * @returns {Promise<{ name: string, uri: string } | null>} A temporary copy, which the caller closes with
   *   `files.close`. Null if the user chose nothing.
   */
  async pickPdf() {
    const { assets } = await getDocumentAsync({
      type: 'application/pdf',
      copyToCacheDirectory: true,
      base64: false,
    });
    return assets?.[0] ?? null;
  },
});
