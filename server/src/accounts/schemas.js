// What the account routes take and give.

import { z } from '@hono/zod-openapi'
import { isEmail, tidyEmail } from '@khizana/common/email.js'
import { MAX_DISPLAY_NAME_LENGTH } from '@khizana/common/limits.js'
import { tidyCode } from '@khizana/common/sign-in-code.js'
import { characterCount, firstCharacters, tidyText } from '@khizana/common/text.js'

import { Id, Moment } from '#server/http/schemas.js'

const MAX_DEVICE_NAME_LENGTH = 60
const MAX_PUSH_TOKEN_LENGTH = 4096
const UNNAMED_DEVICE = 'جهاز بلا اسم'

const DisplayName = z.string().overwrite(tidyText).refine(
  (name) => name !== '' && characterCount(name) <= MAX_DISPLAY_NAME_LENGTH,
  `must have 1 to ${MAX_DISPLAY_NAME_LENGTH} characters`
).openapi({ minLength: 1, maxLength: MAX_DISPLAY_NAME_LENGTH })

// The phone supplies its name, so an odd one is mended and never stops a sign-in.
const DeviceName = z.string().default(UNNAMED_DEVICE)
  .transform((name) => firstCharacters(tidyText(name), MAX_DEVICE_NAME_LENGTH) || UNNAMED_DEVICE)

export const CodeRequest = z.object({
  email: z.string().overwrite(tidyEmail).refine(isEmail, 'must be one email address')
    .openapi({ format: 'email' })
})

export const CodeProof = z.object({ requestId: Id, code: z.string().overwrite(tidyCode) })

export const SignInRequest = CodeProof.extend({ deviceName: DeviceName })

export const UserChanges = z.object({ displayName: DisplayName, biometricLock: z.boolean() })
  .partial()
  .refine((changes) => Object.keys(changes).length > 0, 'must hold displayName or biometricLock')

export const PushToken = z.object({
  token: z.string().max(MAX_PUSH_TOKEN_LENGTH).regex(/^[ -~]+$/, 'must be printable ASCII')
})

export const UserJson = z.object({
  uid: Id,
  email: z.string(),
  publicId: z.string(),
  displayName: z.string(),
  quotaBytes: z.int(),
  usedBytes: z.int(),
  biometricLock: z.boolean(),
  galleryFolderId: Id.nullable(),
  createdAt: Moment,
  restorableUntil: Moment.nullable()
}).openapi('User')

export const DeviceJson = z.object({
  id: Id,
  name: z.string(),
  createdAt: Moment,
  lastUsedAt: Moment,
  current: z.boolean()
}).openapi('Device')
