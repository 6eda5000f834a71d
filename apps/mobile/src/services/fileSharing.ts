import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

export interface FileSharing {
  shareFile(file: SharedFile): Promise<void>;
}

export const phoneFileSharing: FileSharing = {
  async shareFile({ fileName, mimeType, content }) {
    // The system evicts the file: an Android target may read it after `shareAsync` resolves.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },
};

/** Safari reads an object URL asynchronously, after the click has returned. */
const OBJECT_URL_LIFETIME_MS = 60_000;

export const browserFileSharing: FileSharing = {
  async shareFile({ fileName, mimeType, content }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = fileName;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
  },
};
