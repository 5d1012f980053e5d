import type { CaregiverPhone, PhoneUpdateRequest } from '@/api/types';

export interface PhoneFormValues {
  seniorName: string;
  photoUrl: string | null;
  number: string;
  /** The phone as it was when the edit began. */
  basePhone: CaregiverPhone;
}

export function toFormValues(phone: CaregiverPhone): PhoneFormValues {
  const { seniorName, photoUrl, formattedNumber } = phone;
  return { seniorName, photoUrl, number: formattedNumber ?? '', basePhone: phone };
}

/** Returns the request that saves `phone` unchanged. */
export function toUpdateRequest(phone: CaregiverPhone): PhoneUpdateRequest {
  const { seniorName, photoUrl, number, timeZone, regionCode, version } = phone;
  return { seniorName, photoUrl, number, timeZone, regionCode, version };
}

/**
 * The time zone and replacement screens open over the form and increment the phone's version.
 * The request therefore carries the version of `basePhone`, which the server refuses as stale,
 * only if saving would overwrite a change made since.
 */
export function buildFormUpdate(
  { basePhone, seniorName, photoUrl, number }: PhoneFormValues,
  currentPhone: CaregiverPhone,
): PhoneUpdateRequest {
  const isNumberEdited = number !== toFormValues(basePhone).number;
  const hasConflict =
    currentPhone.seniorName !== basePhone.seniorName ||
    currentPhone.photoUrl !== basePhone.photoUrl ||
    (isNumberEdited && currentPhone.number !== basePhone.number);
  return {
    ...toUpdateRequest(currentPhone),
    seniorName,
    photoUrl,
    // An unedited number is sent in E.164: its national form would be misread in a new region.
    number: isNumberEdited ? number.trim() || null : currentPhone.number,
    version: hasConflict ? basePhone.version : currentPhone.version,
  };
}
