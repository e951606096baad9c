import { rm } from 'node:fs/promises';
import { MAX_UPLOAD_BYTES, MAX_UPLOAD_MEGABYTES } from '@sidelight/contracts';
import type { Request, Response } from 'express';
import multer from 'multer';
import type { ServiceContext } from '../context.ts';
import { ApiError, createValidationError } from '../errors.ts';
import type { ImageVisibility } from '../media/mediaStorage.ts';

const MULTIPART_LIMITS = { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 8, fieldSize: 4096, fieldNestingDepth: 0 };

/** The content at an image URL never changes. */
const IMAGE_HEADERS: Record<ImageVisibility, Record<string, string>> = {
  public: { 'Cache-Control': 'public, max-age=31536000, immutable', 'Cross-Origin-Resource-Policy': 'cross-origin' },
  members: { 'Cache-Control': 'private, max-age=31536000, immutable', Vary: 'Authorization' },
};

/** Spools the multipart field `file` to disk while `handleFile` runs. The text fields are put in `request.body`. */
export async function receiveFile<Result>(
  context: ServiceContext,
  request: Request,
  response: Response,
  handleFile: (sourcePath: string) => Promise<Result>,
): Promise<Result> {
  const parseBody = multer({ dest: context.mediaStorage.spoolDirectory, limits: MULTIPART_LIMITS }).single('file');
  const parseError = await new Promise<unknown>((resolve) => void parseBody(request, response, resolve));
  if (parseError instanceof Error) throw toUploadError(parseError);
  if (!request.file) throw createValidationError({ file: 'Choose a photo to upload.' });

  try {
    return await handleFile(request.file.path);
  } finally {
    await rm(request.file.path, { force: true });
  }
}

export function sendImage(response: Response, path: string, visibility: ImageVisibility): void {
  // `path` contains no user input, and the media directory may be under a directory whose name starts with a dot.
  response.sendFile(path, { dotfiles: 'allow', headers: IMAGE_HEADERS[visibility] });
}

function toUploadError(error: Error): Error {
  // A failed system call, as on a full disk, is the server's fault. Any other error describes the request body.
  if ('syscall' in error) return error;
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return new ApiError(413, 'FILE_TOO_LARGE', `A photo can be at most ${MAX_UPLOAD_MEGABYTES} MB.`);
  }
  return createValidationError({ file: `The upload couldn’t be read: ${error.message.toLowerCase()}.` });
}
