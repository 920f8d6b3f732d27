// Reads .env, where there is one. A variable that is already set keeps its value.

import { existsSync } from 'node:fs'

if (existsSync('.env')) process.loadEnvFile('.env')
