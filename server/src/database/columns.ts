import { customType, type PgTimestampBuilderInitial, timestamp } from 'drizzle-orm/pg-core';

// Named like Drizzle's own column builders, after the type that they declare.

/** A `time` column that reads and writes `HH:mm`. */
export const clockTime = customType<{ data: string; driverData: string }>({
  dataType: () => 'time',
  fromDriver: (value) => value.slice(0, 5),
});

export function timestampWithZone(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3, mode: 'date' });
}
