const REVOKE_DELAY_MILLISECONDS = 60_000;

export function downloadFile(fileName: string, content: Blob): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(content);
  link.download = fileName;
  link.click();
  // Safari cancels the download if the URL is revoked before it has read the blob.
  setTimeout(() => URL.revokeObjectURL(link.href), REVOKE_DELAY_MILLISECONDS);
}
