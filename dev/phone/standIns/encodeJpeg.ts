/** Uses `toDataURL`, because Chromium delays `toBlob` by up to a second while it waits to be idle. */
export async function encodeJpeg(
  size: { width: number; height: number },
  quality: number,
  drawContent: (context: CanvasRenderingContext2D) => void,
): Promise<Blob> {
  const canvas = Object.assign(document.createElement('canvas'), size);
  drawContent(Object.assign(canvas.getContext('2d')!, { imageSmoothingQuality: 'medium' }));
  return (await fetch(canvas.toDataURL('image/jpeg', quality))).blob();
}
