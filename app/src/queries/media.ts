import { useMutation } from '@tanstack/react-query';
import type { AxiosRequestConfig } from 'axios';
import { useState } from 'react';

import { uploadAccountMedia, uploadPhoneMedia } from '@/api/generated/media';
import { useServices } from '@/services';

const UPLOAD_TIMEOUT_MS = 120_000;

export const UPLOAD_MUTATION_KEY = ['upload'];

/** Uploads a local file for a phone, or for the account when `phoneId` is null. */
export function useUploadMedia(phoneId: string | null) {
  const { files } = useServices();
  const [progress, setProgress] = useState(0);
  const upload = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    async mutationFn(uri: string) {
      setProgress(0);
      const body = { file: await files.createUploadPart(uri) };
      const options: AxiosRequestConfig = {
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: (event) => setProgress(event.progress ?? 0),
      };
      return phoneId ? uploadPhoneMedia(phoneId, body, options) : uploadAccountMedia(body, options);
    },
    meta: { hasInlineErrors: true },
  });
  return { upload, progress };
}
