import { DrizzleQueryError } from "drizzle-orm";
import { drizzle } from "drizzle-orm/node-postgres";
import pg, { type PoolClient } from "pg";
import { SECOND } from "@shared/durations";
import { OperatorError, reasonOf } from "../errors";
import type { Database, Db } from "./types";

const ignore = () => {};

const drizzleOn = (client: pg.Pool | PoolClient): Db => drizzle(client, { casing: "snake_case" });

/** Drizzle's own transaction never gives its connection back if BEGIN fails, so outages would empty the pool. */
function transactionsOn(pool: pg.Pool): Db["transaction"] {
  const handles = new WeakMap<PoolClient, Db>();
  return async (work, config) => {
    const client = await pool.connect().catch((error: Error) => {
      throw new DrizzleQueryError("begin", [], error);
    });
    const handle = handles.get(client) ?? drizzleOn(client);
    handles.set(client, handle);
    try {
      return await handle.transaction(work, config);
    } finally {
      client.release();
    }
  };
}

export async function openPostgres(connectionString: string, poolSize: number): Promise<Database> {
  const pool = new pg.Pool({
    connectionString,
    max: poolSize,
    connectionTimeoutMillis: 10 * SECOND,
    idleTimeoutMillis: 300 * SECOND,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
    // A server that vanished in a transaction must not keep its rows locked from those that take over.
    idle_in_transaction_session_timeout: 10 * SECOND,
  });
  // A broken connection fails its query and leaves the pool. Unheard, its error event would end the process.
  pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));

  try {
    await pool.query("select 1");
  } catch (error) {
    await pool.end();
    throw new OperatorError(`Cannot connect to DATABASE_URL: ${reasonOf(error)}`);
  }
  return { db: Object.assign(drizzleOn(pool), { transaction: transactionsOn(pool) }), close: () => pool.end() };
}
