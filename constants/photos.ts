/** The longer side of a stored photo, in pixels. */
export const MAX_PHOTO_DIMENSION = 1600;
export const PHOTO_JPEG_QUALITY = 0.75;
