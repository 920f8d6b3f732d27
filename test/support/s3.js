// The bucket that TEST_S3_URL names, as a server's settings. `.ci/start-seaweedfs` starts one.

export const NEEDS_S3 = { skip: !process.env.TEST_S3_URL && 'TEST_S3_URL is not set' }

export const S3_ENV = {
  S3_URL: process.env.TEST_S3_URL,
  S3_REGION: 'us-east-1',
  S3_ACCESS_KEY: process.env.TEST_S3_ACCESS_KEY,
  S3_SECRET_KEY: process.env.TEST_S3_SECRET_KEY
}
