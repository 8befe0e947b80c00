import { startPostgres } from "./postgres";

/** Vitest's global setup for the run of the server's tests on PostgreSQL. */
export default async function setUp() {
  const postgres = await startPostgres();
  process.env.TEST_POSTGRES_URL = postgres.url;
  return postgres.stop;
}
