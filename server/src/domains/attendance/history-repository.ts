import { between, eq, type SQL, sql } from 'drizzle-orm';

import { defineBatchedQuery } from '../../database/batched-query.ts';
import { selectJsonObject, selectJsonRows, selectSerializedRows } from '../../database/json.ts';
import { attendanceRecords } from '../../database/schema/attendance.ts';
import { staff } from '../../database/schema/staff.ts';
import { recordFields } from './record-columns.ts';
import { selectApprovedLeaves, selectExplanations } from './request-repository.ts';

const PERIOD_TYPES = { staffId: 'uuid', from: 'date', to: 'date' } as const;

const { date, status, correction } = attendanceRecords;

function buildPeriodClauses({ staffId, from, to }: Record<keyof typeof PERIOD_TYPES, SQL>): SQL {
  return sql`from ${attendanceRecords}
    where ${eq(attendanceRecords.staffId, staffId)} and ${between(date, from, to)} order by ${date}`;
}

export const listRecords = defineBatchedQuery('list_attendance_records', PERIOD_TYPES, (period) =>
  selectJsonRows(recordFields, buildPeriodClauses(period)),
);

export const listSerializedRecords = defineBatchedQuery(
  'list_serialized_attendance_records',
  PERIOD_TYPES,
  (period) => selectSerializedRows(recordFields, buildPeriodClauses(period)),
);

export const getPeriodEntries = defineBatchedQuery('get_period_entries', PERIOD_TYPES, (period) =>
  selectJsonObject(
    {
      records: selectJsonRows({ date, status, correction }, buildPeriodClauses(period)),
      leaves: selectApprovedLeaves(period.from, period.to),
      explanations: selectExplanations(period.from, period.to),
    },
    sql`from ${staff} where ${eq(staff.id, period.staffId)}`,
  ),
);
