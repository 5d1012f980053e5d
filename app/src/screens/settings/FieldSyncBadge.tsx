import type { SettingsResponse } from '@/api/types';
import { SyncBadge } from '@/components/SyncBadge';

interface FieldSyncBadgeProps {
  settings: SettingsResponse;
  fields: string[];
}

/** Shows while the managed phone has not applied one of `fields`. */
export function FieldSyncBadge({ settings, fields }: FieldSyncBadgeProps) {
  if (!fields.some((field) => settings.pendingFields.includes(field))) return null;
  return <SyncBadge status={settings.syncStatus} />;
}
