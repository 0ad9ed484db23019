/** Pixels on the longer side of a picture on the photo host. */
export const HD_WIDTH = 2400;
export const HD_JPEG_QUALITY = 80;
