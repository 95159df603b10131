import { resolve } from 'node:path'
import { fileURLToPath } from 'node:url'
import * as z from 'zod'
import { OperatorError } from './OperatorError'

const PORT = 'must be a whole number from 0 to 65535'
const PUBLIC_URL = 'must be an http or https address with no path, like https://deals.example.com'

const isOrigin = (text: string) => new URL(text).href === `${new URL(text).origin}/`
const splitList = (text: string) => text.split(',').map((entry) => entry.trim())
const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')])

const settingsSchema = z
  .object({
    PORT: z
      .string()
      .regex(/^\d+$/, PORT)
      .transform(Number)
      .pipe(z.number().max(65_535, PORT))
      .default(3000),
    HOST: z
      .union([z.hostname(), z.ipv6()], 'must be an address to listen on, like 0.0.0.0')
      .default('127.0.0.1'),
    DATA_DIR: z.string().default('data'),
    WEB_DIR: z.string().default(fileURLToPath(new URL('web', import.meta.url))),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database')
      .optional(),
    PUBLIC_URL: z
      .url({ protocol: /^https?$/, error: PUBLIC_URL, abort: true })
      .refine(isOrigin, PUBLIC_URL)
      .transform((text) => new URL(text).origin)
      .optional(),
    SMTP_URL: z
      .url({
        protocol: /^smtps?$/,
        hostname: /./,
        error: 'must look like smtps://user:password@mail.example.com',
      })
      .optional(),
    MAIL_FROM: z
      .string()
      .regex(
        /^([^\s<>@]+@[^\s<>@]+|[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>)$/,
        'must look like deals@example.com or Deals <deals@example.com>',
      )
      .optional(),
    APP_SECRET: z.string().min(32, 'must be at least 32 random characters').optional(),
    TRUST_PROXY: z
      .string()
      .transform(splitList)
      .refine(
        (entries) => entries.every((entry) => proxyAddress.safeParse(entry).success),
        "must list your proxies' addresses, like loopback or 10.0.0.0/8,192.168.1.5",
      )
      .optional(),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error', 'silent'], {
        error: 'must be debug, info, warn, error or silent',
      })
      .default('info'),
  })
  .refine((settings) => !settings.SMTP_URL || settings.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'must be set when SMTP_URL is',
  })

export type Env = Record<string, string | undefined>

/** Messages name the setting but never repeat its value, which may hold a password. */
export function loadConfig(env: Env = process.env) {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined])
  const parsed = settingsSchema.safeParse(Object.fromEntries(given))
  if (!parsed.success) {
    const faults = parsed.error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`)
    throw new OperatorError(faults.join('\n'))
  }
  const settings = parsed.data
  const { SMTP_URL: smtpUrl, MAIL_FROM: from } = settings
  return {
    port: settings.PORT,
    host: settings.HOST,
    dataDir: resolve(settings.DATA_DIR),
    webDir: resolve(settings.WEB_DIR),
    databaseUrl: settings.DATABASE_URL,
    publicUrl: settings.PUBLIC_URL,
    mail: smtpUrl && from ? { smtpUrl, from } : undefined,
    appSecret: settings.APP_SECRET,
    trustProxy: settings.TRUST_PROXY,
    logLevel: settings.LOG_LEVEL,
  }
}

export type Config = ReturnType<typeof loadConfig>

/** Where a browser on this machine finds a server that listens on `host`. */
export function localUrl(host: string, port: number): string {
  if (host === '0.0.0.0' || host === '::') return `http://127.0.0.1:${port}`
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`
}
