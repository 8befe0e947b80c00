export const limits = {
  jsonBodyBytes: 100 * 1024,
  socketFrameBytes: 64 * 1024,
  importFileBytes: 2 * 1024 * 1024,
  stillBytes: 16 * 1024,
  recipientsPerUnit: 20,
  devicesPerUser: 10,
  unitsPerSite: 10_000,
  previewDevices: 3,
  pageSize: 50,
} as const;
