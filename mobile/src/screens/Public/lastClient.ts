import type { Booking } from '@classbook/core/bookings/booking';

type Client = Pick<Booking, 'clientName' | 'clientEmail'>;

let last: Client = { clientName: '', clientEmail: '' };

/** Saves typing them again after a declined card. Kept in memory only. */
export function rememberClient({ clientName, clientEmail }: Client): void {
  last = { clientName, clientEmail };
}

export function lastClient(): Client {
  return last;
}
