import { useState } from 'react';

import { isConnectionError } from '@/api/errors';
import type { ContactResponse } from '@/api/types';
import { getRegionCode } from '@/localization/locale';
import { useSaveContact } from '@/queries/contacts';
import { useUploadMedia } from '@/queries/media';
import { cropAndShrinkPhoto } from '@/screens/common/pickPhoto';
import { useServices } from '@/services';

import type { ImportCandidate } from './useImportSelection';

export interface AddedContact {
  contact: ContactResponse;
  /** The entry had no name, so its number stands in for one. */
  isUnnamed: boolean;
  isNameTruncated: boolean;
  hasPhotoFailed: boolean;
}

export interface ImportResult {
  added: AddedContact[];
  failed: { candidate: ImportCandidate; error: unknown }[];
}

interface ImportProgress {
  name: string;
  index: number;
  totalCount: number;
}

/** Adds address book entries one at a time, so that they keep their order and fail separately. */
export function useContactImport(phoneId: string) {
  const { addressBook } = useServices();
  const { upload } = useUploadMedia(phoneId);
  const saveContact = useSaveContact(phoneId, { hasInlineErrors: true });
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [result, setResult] = useState<ImportResult | null>(null);

  async function copyPhoto(entryId: string) {
    try {
      const uri = await addressBook.getPhotoUri(entryId);
      const media = uri ? await upload.mutateAsync(await cropAndShrinkPhoto(uri)) : null;
      return { photoUrl: media?.url ?? null, hasPhotoFailed: false };
    } catch (error) {
      if (isConnectionError(error)) throw error;
      return { photoUrl: null, hasPhotoFailed: true };
    }
  }

  async function addContact(candidate: ImportCandidate): Promise<AddedContact> {
    const { entryId, contactId, name, isNameTruncated, number } = candidate;
    const { photoUrl, hasPhotoFailed } = await copyPhoto(entryId);
    const contact = await saveContact.mutateAsync({
      id: contactId,
      version: null,
      name,
      number,
      regionCode: getRegionCode(),
      photoUrl,
    });
    return { contact, isUnnamed: name === number, isNameTruncated, hasPhotoFailed };
  }

  async function importCandidates(candidates: ImportCandidate[]): Promise<ImportResult> {
    const added = [...(result?.added ?? [])];
    const failed = result?.failed.filter(({ candidate }) => !candidates.includes(candidate)) ?? [];
    for (const [index, candidate] of candidates.entries()) {
      setProgress({ name: candidate.name, index, totalCount: candidates.length });
      try {
        added.push(await addContact(candidate));
      } catch (error) {
        if (isConnectionError(error)) {
          // Each of the remaining requests would wait for its own timeout.
          failed.push(...candidates.slice(index).map((unsent) => ({ candidate: unsent, error })));
          break;
        }
        failed.push({ candidate, error });
      }
    }
    setResult({ added, failed });
    setProgress(null);
    return { added, failed };
  }

  const retryableCandidates = (result?.failed ?? [])
    .filter(({ error }) => isConnectionError(error))
    .map(({ candidate }) => candidate);

  return { importCandidates, progress, result, retryableCandidates };
}
