import type { Services } from '@/services/create-services';

import type { StandIns } from '../stand-ins/create-stand-ins';

export type Preview = { services: Services; standIns: StandIns; openRoute: (url: string) => void };

declare global {
  interface Window {
    /** The running preview, for end-to-end tests and the browser's console. */
    tane: Preview;
  }
}

/** The localStorage key of an API URL that replaces the default. */
export const API_URL_KEY = 'dev/apiUrl';

/** Returns the localStorage key of the JSON state of the stand-in `name`. */
export function getStandInKey(name: string): string {
  return `dev/stand-ins/${name}`;
}
