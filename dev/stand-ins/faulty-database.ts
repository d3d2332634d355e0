import type { SqlDriver } from '../../src/services/sqlite/sql-driver';
import type { Device } from './device';

/** A failure that a stand-in was told to produce. */
export class SimulatedFault extends Error {}

/** Drizzle wraps a driver's error, so the cause counts too. */
export const isSimulatedFault = (error: unknown): boolean =>
  error instanceof SimulatedFault || (error instanceof Error && isSimulatedFault(error.cause));

export const isWriteStatement = (statement: string) =>
  /^\s*(insert|update|delete)/i.test(statement);

/** Opens the real database, failing wherever the device's `databaseFault` says. */
export const openFaultyDatabase = async (
  device: Device,
  openDriver: () => Promise<SqlDriver>,
): Promise<SqlDriver> => {
  const throwIfFaulty = (operation: 'open' | 'read' | 'write') => {
    if (device.getState().databaseFault === operation)
      throw new SimulatedFault(`Simulated database ${operation} failure`);
  };

  throwIfFaulty('open');
  const driver = await openDriver();
  return {
    ...driver,
    executeStatement: async (statement, parameters) => {
      throwIfFaulty(isWriteStatement(statement) ? 'write' : 'read');
      return driver.executeStatement(statement, parameters);
    },
  };
};
