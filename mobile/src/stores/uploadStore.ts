import { v4 as createUuid } from 'uuid';
import { create } from 'zustand';
import type { PickedPhoto } from '../device/photos/photoAdapter.ts';
import { createPersistedStore } from './persistedStore.ts';

export interface PhotoUpload {
  /** Sent with every attempt, so that a retry cannot store the photo twice. */
  clientId: string;
  walkId: string;
  photo: PickedPhoto;
  /** Null unless the last attempt failed. A failed upload waits for the user to retry or remove it. */
  errorMessage: string | null;
}

interface UploadState {
  /** The album uploads of every walk, in the order in which they are sent. */
  uploads: PhotoUpload[];
  /** The walk for which the photo picker is open. Android can destroy the app meanwhile. */
  pickerWalkId: string | null;
}

export const useUploadStore = createPersistedStore<UploadState>('photoUploads', { uploads: [], pickerWalkId: null });

/** The upload in progress. It has its own store because `progress`, 0 to 1, changes many times a second. */
export const useUploadProgressStore = create<{ clientId: string | null; progress: number }>(() => ({
  clientId: null,
  progress: 0,
}));

export function hasUploadFailed(upload: PhotoUpload): boolean {
  return upload.errorMessage !== null;
}

export function enqueueUploads(walkId: string, photos: PickedPhoto[]): void {
  const newUploads = photos.map((photo) => ({ clientId: createUuid(), walkId, photo, errorMessage: null }));
  useUploadStore.setState(({ uploads }) => ({ uploads: [...uploads, ...newUploads] }));
}

export function setUploadError({ clientId }: PhotoUpload, errorMessage: string | null): void {
  useUploadStore.setState(({ uploads }) => ({
    uploads: uploads.map((upload) => (upload.clientId === clientId ? { ...upload, errorMessage } : upload)),
  }));
}

export function retryUpload(upload: PhotoUpload): void {
  setUploadError(upload, null);
}

export function removeUpload({ clientId }: PhotoUpload): void {
  useUploadStore.setState(({ uploads }) => ({ uploads: uploads.filter((upload) => upload.clientId !== clientId) }));
}
