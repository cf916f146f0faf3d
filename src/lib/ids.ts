import { v5 as createUuidV5 } from 'uuid';

/** Part of the stored format: changing it would duplicate every record with a derived id. */
const ID_NAMESPACE = '6f1c2b7e-5d0a-4c3e-9b8f-7a2e4d91c605';

/** Returns the same UUID for `key` on every device, so that two devices create one record. */
export function deriveId(key: string): string {
  return createUuidV5(key, ID_NAMESPACE);
}
