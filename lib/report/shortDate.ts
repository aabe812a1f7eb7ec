import { format } from 'date-fns/format';

/** "10 Jan 2027", for table headers. */
export function formatShortDate(instant: string | number): string {
  return format(instant, 'd MMM yyyy');
}
