import { fileURLToPath } from 'node:url'
import { defineConfig } from 'vitest/config'

const project = (name: string, folder: string) => ({
  extends: true as const,
  test: { name, include: [`${folder}/**/*.test.ts`] },
})

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./mobile', import.meta.url)) } },
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      project('rules', 'shared/test'),
      project('api', 'backend/test'),
      project('devices', 'e2e/devices'),
    ],
  },
})
