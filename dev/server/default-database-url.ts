/** The database of `npm run dev`, the tests and the benchmarks when DATABASE_URL is unset. */
export const DEFAULT_DATABASE_URL = 'postgres://afterheat:afterheat@127.0.0.1:5432/afterheat'
