import type { Kysely } from 'kysely'
import { key, required, user } from './columns'

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('brokerages')
    .addColumn('id', 'text', key)
    .addColumn('name', 'text', required)
    .addColumn('termsHistory', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute()

  await schema
    .createTable('users')
    .addColumn('id', 'text', key)
    .addColumn('brokerageId', 'text', (column) => column.notNull().references('brokerages.id'))
    .addColumn('role', 'text', required)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('displayName', 'text', required)
    .addColumn('passwordHash', 'text')
    .addColumn('disabled', 'integer', required)
    .addColumn('termsHistory', 'text', required)
    .addColumn('annualCapFee', 'double precision')
    .execute()
  await schema.createIndex('usersByBrokerage').on('users').column('brokerageId').execute()

  await schema
    .createTable('signIns')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', user)
    .addColumn('tokenHash', 'text', (column) => column.notNull().unique())
    .addColumn('expiresAt', 'bigint', required)
    .execute()
  await schema.createIndex('signInsByUser').on('signIns').column('userId').execute()

  await schema
    .createTable('links')
    .addColumn('tokenHash', 'text', key)
    .addColumn('userId', 'text', user)
    .addColumn('expiresAt', 'bigint', required)
    .execute()

  await schema
    .createTable('attempts')
    .addColumn('emailHash', 'text', required)
    .addColumn('scope', 'text', required)
    .addColumn('count', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .addPrimaryKeyConstraint('attemptsKey', ['emailHash', 'scope'])
    .execute()

  await schema
    .createTable('serverFacts')
    .addColumn('name', 'text', key)
    .addColumn('value', 'text', required)
    .execute()
}
