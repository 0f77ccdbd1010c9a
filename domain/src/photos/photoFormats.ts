const VIDEO_EXTENSION = /\.(3gp|avi|lrv|m2ts|m4v|mkv|mov|mp4|mpe?g|mts|thm|webm|wmv)$/i;
const RAW_EXTENSION = /\.(3fr|arw|cr[23w]|dng|gpr|nef|nrw|orf|pef|raf|raw|rw2|rwl|sr[2fw]|x3f)$/i;

export const UNSUPPORTED_FORMAT_MESSAGES = {
  video: 'Videos can’t be attached.',
  raw: 'RAW files can’t be attached. Use the JPEG copy.',
};
export type UnsupportedFormat = keyof typeof UNSUPPORTED_FORMAT_MESSAGES;

export function findUnsupportedFormat(fileName: string): UnsupportedFormat | null {
  if (VIDEO_EXTENSION.test(fileName)) return 'video';
  return RAW_EXTENSION.test(fileName) ? 'raw' : null;
}
