import Share from "react-native-share";

const CSV_MIME_TYPE = "text/csv";

function readDataUrl(content: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(content);
  });
}

export async function shareText(text: string): Promise<void> {
  await Share.open({ message: text, failOnCancel: false });
}

export async function shareCsv(fileName: string, content: Blob): Promise<void> {
  // A response's blob has no type on Android, where the type selects the receiving apps.
  const url = await readDataUrl(content.slice(0, content.size, CSV_MIME_TYPE));
  await Share.open({
    // Android appends a guessed extension to `filename`, but not to `filenames`.
    urls: [url],
    filenames: [fileName],
    // The library's Android file provider does not cover the external cache directory.
    useInternalStorage: true,
    failOnCancel: false,
  });
}
