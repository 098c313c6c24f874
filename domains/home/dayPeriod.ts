export function getDayPeriod(clockTime: string): 'morning' | 'afternoon' | 'evening' {
  if (clockTime < '12:00') return 'morning';
  return clockTime < '18:00' ? 'afternoon' : 'evening';
}
