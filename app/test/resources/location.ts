import type {
  CommandListResponse,
  CommandRequest,
  CommandResponse,
  GeofenceCreateRequest,
  GeofenceListResponse,
  GeofenceResponse,
  GeofenceUpdateRequest,
  MapArchiveListResponse,
  MapArchiveResponse,
} from '@/api/types';

import type { InMemoryApiServer } from '../InMemoryApiServer';
import { PHONE_ID } from './phones';
import { saveVersionedItem } from './versions';

export const HELSINKI_ARCHIVE: MapArchiveResponse = {
  url: '/maps/helsinki.pmtiles',
  west: 24.9352,
  south: 60.1642,
  east: 24.9534,
  north: 60.1791,
};

export function buildGeofence(overrides: Partial<GeofenceResponse> = {}): GeofenceResponse {
  return {
    id: 'geofence-home',
    name: 'Home',
    lat: 60.1671,
    lng: 24.9401,
    radiusM: 100,
    version: 1,
    ...overrides,
  };
}

export function buildCommand(overrides: Partial<CommandResponse> = {}): CommandResponse {
  return {
    id: 'command-1',
    phoneId: PHONE_ID,
    kind: 'locate',
    status: 'queued',
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function serveMapArchives(api: InMemoryApiServer): void {
  api.handleRoute<MapArchiveListResponse>('GET /maps', () => ({ items: [HELSINKI_ARCHIVE] }));
}

export function serveCommands(api: InMemoryApiServer, commands: CommandResponse[]): void {
  api.handleRoute<CommandListResponse>('GET /phones/:phoneId/commands', () => ({
    items: commands,
    nextCursor: null,
  }));
  api.handleRoute<CommandResponse, CommandRequest>('POST /phones/:phoneId/commands', ({ body }) => {
    const command = buildCommand(body);
    commands.unshift(command);
    return command;
  });
}

export function serveGeofences(api: InMemoryApiServer, geofences: GeofenceResponse[]): void {
  api.handleRoute<GeofenceListResponse>('GET /phones/:phoneId/geofences', () => ({
    items: geofences,
  }));
  api.handleRoute<GeofenceResponse, GeofenceCreateRequest>(
    'POST /phones/:phoneId/geofences',
    ({ body }) => {
      const geofence = buildGeofence(body);
      geofences.push(geofence);
      return geofence;
    },
  );
  api.handleRoute<GeofenceResponse, GeofenceUpdateRequest>(
    'PUT /phones/:phoneId/geofences/:geofenceId',
    ({ params, body }) =>
      saveVersionedItem(
        geofences.find(({ id }) => id === params.geofenceId),
        body,
      ),
  );
  api.handleRoute('DELETE /phones/:phoneId/geofences/:geofenceId', ({ params }) => {
    geofences.splice(
      geofences.findIndex(({ id }) => id === params.geofenceId),
      1,
    );
  });
}
