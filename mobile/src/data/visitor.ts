import type { BookingInput, ClientBooking, PaymentResult } from '@classbook/core/bookings/booking';
import type { Following, PublicProfile } from '@classbook/core/bookings/profile';
import { queryOptions, usePrefetchQuery, useQuery } from '@tanstack/react-query';
import type { Loadable } from '../loadable';
import { api } from './client/api';
import { queryClient } from './client/cache';
import { describeProblem, isRefused } from './problems';

const POLL_MS = 3000;

export interface BookingLink {
  id: string;
  secret: string;
}

/** Null when there is no such thing. Seats and slots go stale at once, so nothing is kept. */
function useVisit<Data>(
  url: string,
  options: { params?: object; keepsAsking?: (data: Data) => boolean } = {},
): Loadable<Data | null> {
  const { params, keepsAsking } = options;
  const query = queryOptions<Data | null>({
    queryKey: ['visit', url, params],
    queryFn: () =>
      api.get<Data>(url, params).catch((refusal: unknown) => {
        if (isRefused(refusal)) return null;
        throw refusal;
      }),
    persister: undefined,
    staleTime: 0,
    gcTime: 0,
    refetchInterval: ({ state }) => (state.data && keepsAsking?.(state.data) ? POLL_MS : false),
  });
  // Asks while the page is being drawn, rather than once it has been.
  usePrefetchQuery(query);
  const { data, error, refetch } = useQuery(query);
  return { data, problem: error && describeProblem(error).message, retry: refetch };
}

function lookAgain(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['visit'] });
}

const profilePath = (handle: string): string => `/public/${encodeURIComponent(handle)}`;
const followingPath = (token: string): string => `/following/${encodeURIComponent(token)}`;

export function usePublicProfile(handle: string): Loadable<PublicProfile | null> {
  return useVisit(profilePath(handle));
}

export function useOwnBooking({ id, secret }: BookingLink): Loadable<ClientBooking | null> {
  return useVisit<ClientBooking>(`/bookings/${encodeURIComponent(id)}`, {
    params: { secret },
    keepsAsking: ({ status, awaitsProcessor }) => status === 'pending' || awaitsProcessor,
  });
}

export async function book(input: BookingInput & BookingLink): Promise<void> {
  await api.post('/bookings', input).finally(() => void lookAgain());
}

export async function pay({ id, secret }: BookingLink): Promise<PaymentResult> {
  const result = await api
    .post<PaymentResult>(`/bookings/${id}/pay`, { secret })
    .catch((error: unknown) => {
      void lookAgain();
      throw error;
    });
  await lookAgain();
  return result;
}

export async function follow(handle: string, email: string): Promise<void> {
  await api.post(`${profilePath(handle)}/follow`, { email });
}

export function useFollowing(token: string): Loadable<Following | null> {
  return useVisit(followingPath(token));
}

export async function setFollowing(token: string, isOn: boolean): Promise<void> {
  await (isOn ? api.post(followingPath(token)) : api.delete(followingPath(token)));
  await lookAgain();
}
