import { createReadStream } from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import { toCalendarDate } from '../src/domain/calendarDate';
import { DATE_ORDERS } from '../src/domain/patientImport/dateCell';
import { parsePatientList } from '../src/domain/patientImport/parsePatientList';
import { MAX_FILE_BYTE_COUNT } from '../src/domain/patientImport/spreadsheet';

const USAGE = `Usage: npm run --silent parse:csv -- FILE [--date-order ${DATE_ORDERS.join('|')}]`;

async function printPatientList(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { 'date-order': { type: 'string' } },
    allowPositionals: true,
  });
  const [filePath, ...extraArguments] = positionals;
  const dateOrder = DATE_ORDERS.find((order) => order === values['date-order']) ?? null;
  const isDateOrderInvalid = values['date-order'] !== undefined && dateOrder === null;
  if (filePath === undefined || extraArguments.length > 0 || isDateOrderInvalid) throw new Error(USAGE);

  // npm runs scripts in the project root, and INIT_CWD is the caller's directory.
  const absolutePath = path.resolve(process.env.INIT_CWD ?? '.', filePath);
  // `end` is inclusive, so this reads the one extra byte that shows a file to be over the limit.
  const bytes = await buffer(createReadStream(absolutePath, { end: MAX_FILE_BYTE_COUNT }));
  const { warnings, ...output } = parsePatientList(bytes, { today: toCalendarDate(Date.now()), dateOrder });
  console.log(JSON.stringify(output, null, 2));
  for (const warning of warnings) console.error(warning);
}

printPatientList().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 2;
});
