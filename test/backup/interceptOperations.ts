import type { SqlValue } from '../../src/services/SqliteService';
import type { TestServices } from '../createTestServices';

type BeforeOperation = (description: string) => unknown;

function interceptMethods<Service extends object>(
  service: Service,
  methodNames: (keyof Service & string)[],
  beforeOperation: BeforeOperation,
): Service {
  const methods = methodNames.map((name) => [
    name,
    async (...parameters: unknown[]) => {
      await beforeOperation(name);
      return Reflect.apply(service[name] as () => unknown, service, parameters);
    },
  ]);
  return Object.assign(Object.create(service), Object.fromEntries(methods));
}

/** Returns services that await `beforeOperation` before each SQL statement, file operation and secure-store call. */
export function interceptOperations(services: TestServices, beforeOperation: BeforeOperation): TestServices {
  const sqlite = {
    ...services.sqlite,
    async openConnection(fileName: string, key: string) {
      const connection = await services.sqlite.openConnection(fileName, key);
      return {
        ...connection,
        async executeStatement<Row>(statement: string, parameters?: readonly SqlValue[]) {
          await beforeOperation(statement.replace(/\s+/g, ' ').trim());
          return connection.executeStatement<Row>(statement, parameters);
        },
      };
    },
  };
  return {
    ...services,
    sqlite: interceptMethods(
      sqlite,
      ['openConnection', 'listFileNames', 'deleteFile', 'importFile', 'exportFile'],
      beforeOperation,
    ),
    files: interceptMethods(services.files, ['getByteCount'], beforeOperation),
    secureStore: interceptMethods(
      services.secureStore,
      ['getItem', 'setItem', 'deleteItem'],
      beforeOperation,
    ),
  };
}
