import { getTableColumns, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { selectJsonObject } from '../../src/database/json.ts';
import { attendanceRecords } from '../../src/database/schema/attendance.ts';
import { createStaff } from '../factories/staff.ts';
import { setUpTestServer } from '../support/server.ts';

const server = setUpTestServer();

test.each(['UTC', 'America/St_Johns'])(
  'a JSON row equals the serialized Drizzle row when the session time zone is %s',
  async (timeZone) => {
    const lecturer = await createStaff(server.database);
    const [{ json, ...row }] = await server.database.transaction(async (transaction) => {
      await transaction.execute(sql`select set_config('timezone', ${timeZone}, true)`);
      const columns = getTableColumns(attendanceRecords);
      return transaction
        .insert(attendanceRecords)
        .values({
          staffId: lecturer.id,
          date: '2027-03-02',
          status: 'present',
          flags: ['offline'],
          checkIn: new Date('2027-03-01T23:50:07.040Z'),
          inLat: 21.004512345678,
          dayType: 'working',
          lateThreshold: '07:30',
          morningEndTime: '11:30',
          afternoonStartTime: '13:00',
        })
        .returning({ ...columns, json: selectJsonObject(columns) });
    });
    expect(json).toEqual(JSON.parse(JSON.stringify(row)));
  },
);
