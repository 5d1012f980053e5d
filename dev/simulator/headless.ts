// Keeps the seeded phones online and applying commands.
import { SimulatedPhone, type Readings } from './core/SimulatedPhone';
import seededDevices from '../../server/dev/seed/devices.json';

const apiUrl = `http://127.0.0.1:${process.env.API_PORT ?? 8000}`;

for (const { deviceToken, readings } of seededDevices) {
  new SimulatedPhone(apiUrl, deviceToken, readings as Readings).connect();
}

// `npm run dev` stops when any of its processes exits, so outlive the removal of both phones.
setInterval(() => undefined, 60_000);
