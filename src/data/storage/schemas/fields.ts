import * as z from 'zod';

export const idSchema = z.string().min(1);
export const timestampSchema = z.iso.datetime();
export const hexSchema = z.string().regex(/^#[0-9A-F]{6}$/);

export const UNSAFE_PHOTO_NAME_MESSAGE = 'photoName is not a bare .jpg file name';

/** A bare file name, so that a path built from it cannot leave the photo directory. */
export const photoNameSchema = z.string().regex(/^[\w-]+\.jpg$/, UNSAFE_PHOTO_NAME_MESSAGE);
