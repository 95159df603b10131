import {
  brokerageNameField,
  emailField,
  franchiseFeeField,
  type Brokerage,
} from '@agent-deal/shared'
import { InvalidArgumentError, type Command } from 'commander'
import type * as z from 'zod'
import { OperatorError } from '../core/OperatorError'
import { listBrokerages } from '../repositories/brokerages'
import type { Link } from '../services/links'
import { addAdmin, createBrokerage, resetLinkFor, signOutEveryone } from '../services/operator'
import { withDatabase } from './withDatabase'

/** Options obey the same rules as the app's forms. */
function parsedBy<Value>(field: z.ZodType<Value>) {
  return (text: string): Value => {
    const { data, error } = field.safeParse(text)
    if (error) throw new InvalidArgumentError(error.issues[0]?.message ?? '')
    return data
  }
}

function printLink(email: string, { url, lifetime }: Link) {
  console.log(`${email} sets a password at this link, which works once, for ${lifetime}:\n${url}`)
}

function pickBrokerage(brokerages: Brokerage[], nameOrId: string | undefined): Brokerage {
  if (brokerages.length === 0) {
    throw new OperatorError('There is no brokerage yet. Run create-brokerage first.')
  }
  const wanted = nameOrId?.toLowerCase()
  const [match, ...others] = brokerages.filter(
    ({ id, name }) => wanted === undefined || wanted === id || wanted === name.toLowerCase(),
  )
  if (match && others.length === 0) return match
  const choices = brokerages.map(({ id, name }) => `  ${id}  ${name}`)
  throw new OperatorError(['Give --brokerage the id of one of these:', ...choices].join('\n'))
}

export function addAccountCommands(program: Command) {
  const email = parsedBy(emailField)
  const name = parsedBy(brokerageNameField)

  program
    .command('create-brokerage')
    .description("create a brokerage, and print its first admin's set-password link")
    .requiredOption('--name <name>', "the brokerage's name", name)
    .requiredOption('--admin-email <email>', "the admin's email", email)
    .option('--franchise-fee <percent>', 'percent of gross', parsedBy(franchiseFeeField), 0)
    .action((options: { name: string; adminEmail: string; franchiseFee: number }) =>
      withDatabase(async (context) => {
        const input = { ...options, franchiseFeePct: options.franchiseFee }
        const { brokerage, link } = await createBrokerage(context, input)
        console.log(`Created ${brokerage.name}.`)
        printLink(options.adminEmail, link)
      }),
    )

  program
    .command('add-admin')
    .description('add an admin to a brokerage, and print their set-password link')
    .requiredOption('--email <email>', "the new admin's email", email)
    .option('--brokerage <name or id>', 'needed when there are several', name)
    .action((options: { email: string; brokerage?: string }) =>
      withDatabase(async (context) => {
        const brokerage = pickBrokerage(await listBrokerages(context.db), options.brokerage)
        const link = await addAdmin(context, brokerage.id, options.email)
        console.log(`Added an admin to ${brokerage.name}.`)
        printLink(options.email, link)
      }),
    )

  program
    .command('reset-link')
    .description("print a link that sets an account's password")
    .requiredOption('--email <email>', "the account's email", email)
    .action((options: { email: string }) =>
      withDatabase(async (context) => {
        printLink(options.email, await resetLinkFor(context, options.email))
      }),
    )

  program
    .command('sign-out-all')
    .description('end every sign-in and void every link; devices keep their unsent work')
    .action(() =>
      withDatabase(async ({ db }) => {
        const count = await signOutEveryone(db)
        console.log(`Ended ${count} sign-in${count === 1 ? '' : 's'}, and voided every link.`)
      }),
    )
}
