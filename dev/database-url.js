// The PostgreSQL server on which tests and benchmarks create and drop their own databases.

export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://flyleaf:flyleaf@localhost:5432/postgres'
