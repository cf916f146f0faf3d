import { buildWidgetSnapshot } from '@/services/widgets/build-snapshot';
import { getWidgetSource } from '@/services/widgets/widget-source';

import { createTestServices, type TestServicesOptions } from './test-services';

/** Returns the snapshot of an account at `TEST_START_MS`. */
export async function createTestSnapshot(options?: TestServicesOptions) {
  return buildWidgetSnapshot(getWidgetSource(await createTestServices(options)));
}
