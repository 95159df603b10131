import * as z from 'zod'
import { bodyObject, LIMITS, lineField } from '../validation'
import { userProfileSchema } from './profile'

/** Sent by the browser build to get its refresh token as an HTTP-only cookie, not in bodies. */
export const COOKIE_TRANSPORT_HEADER = { name: 'x-token-transport', value: 'cookie' } as const

export const DISABLED_MESSAGE = 'Your brokerage has disabled this account.'

const NOT_AN_EMAIL = 'Enter an email address, like name@example.com.'

export const emailField = z
  .string({ error: NOT_AN_EMAIL })
  .trim()
  .toLowerCase()
  .max(254, { error: 'An email address can be at most 254 characters.', abort: true })
  .regex(z.regexes.html5Email, NOT_AN_EMAIL)

const passwordField = z
  .string({ error: 'Enter your password.' })
  .max(
    LIMITS.maxPasswordLength,
    `A password can be at most ${LIMITS.maxPasswordLength} characters.`,
  )

export const newPasswordField = passwordField.refine(
  (password) => [...password].length >= LIMITS.minPasswordLength,
  `Use at least ${LIMITS.minPasswordLength} characters.`,
)

export const displayNameField = lineField('Your name', { ifEmpty: 'Enter your name.' })

const NOT_A_TOKEN = 'The token is missing or incomplete.'
const tokenField = z.string({ error: NOT_A_TOKEN }).trim().min(1, NOT_A_TOKEN).max(200, NOT_A_TOKEN)

export const loginSchema = bodyObject({
  email: emailField,
  password: passwordField.min(1, 'Enter your password.'),
})

export const setPasswordSchema = bodyObject({
  token: tokenField,
  password: newPasswordField,
  displayName: displayNameField.optional(),
})

export const forgotSchema = bodyObject({ email: emailField })

/** `byMail` describes the server, never the email: false means that it has no mail server. */
export const forgotReplySchema = z.object({ byMail: z.boolean() })

/** `POST /auth/link`: what a set-password link is for, without using it up. */
export const linkQuerySchema = bodyObject({ token: tokenField })
export const linkInfoSchema = z.object({ email: z.string(), needsName: z.boolean() })

export const refreshSchema = bodyObject({ refreshToken: tokenField.optional() })

export const signInReplySchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string().optional(),
  user: userProfileSchema,
})

export type Login = z.infer<typeof loginSchema>
export type SetPassword = z.infer<typeof setPasswordSchema>
export type LinkInfo = z.infer<typeof linkInfoSchema>
export type SignInReply = z.infer<typeof signInReplySchema>
