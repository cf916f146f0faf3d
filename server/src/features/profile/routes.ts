import { defineRoute } from '../../http/route.js';
import { profileSchema } from '../records/schemas.js';
import { saveRecord } from '../records/service.js';
import { profileDetailsSchema, roleChangeSchema } from './schemas.js';
import { changeRole, getProfileDetails } from './service.js';

export const profileRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/profile',
      operationId: 'getProfile',
      summary: 'Read the profile with its email address, time zone and goals',
      response: profileDetailsSchema,
      errors: ['not_found'],
    },
    ({ database }, { accountId }) => getProfileDetails(database, accountId),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/profile',
      operationId: 'putProfile',
      summary: 'Create or replace the profile',
      body: profileSchema,
      response: profileSchema,
      errors: ['forbidden', 'stale_record', 'clock_skew'],
    },
    (context, { accountId, body }) => saveRecord(context, 'profiles', accountId, body),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/profile/role',
      operationId: 'changeRole',
      summary: 'Change the role of an account without active links',
      body: roleChangeSchema,
      response: profileSchema,
      errors: ['not_found', 'has_active_links'],
    },
    ({ database }, { accountId, body }) => changeRole(database, accountId, body.role),
  ),
];
