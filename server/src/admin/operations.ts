import { storeImport } from '../import/store';
import { dumpDatabase } from './backup/dump';
import { addCompany, addLocation, findLocation, isDemo, listCompanies, listLocations } from './companies';
import { updateLocation } from './companies';
import type { Context } from './context';
import { addUser, listUsers, setDisabled, setPassword, updateUser } from './users';

/** All that a command can do to a database. Inputs and results are JSON, so that they can cross the socket. */
const OPERATIONS = {
  isDemo,
  addCompany,
  listCompanies,
  addLocation,
  listLocations,
  findLocation,
  updateLocation,
  addUser,
  listUsers,
  updateUser,
  setDisabled,
  setPassword,
  storeImport,
  dumpDatabase,
};

type Operations = typeof OPERATIONS;
export type OperationName = keyof Operations;

export type Perform = <Name extends OperationName>(
  name: Name,
  input: Parameters<Operations[Name]>[1],
  onLine?: Context['emit'],
) => Promise<Awaited<ReturnType<Operations[Name]>>>;

export function runOperation(context: Context, name: OperationName, input: unknown): Promise<unknown> {
  return OPERATIONS[name](context, input as never);
}
