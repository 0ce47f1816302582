import { LINK_MINUTES } from '@classbook/core/account/links';
import { addMinutes, type Instant } from '@classbook/core/time/days';
import { useAccount } from '../../data/account';
import { useLinkUsedAt } from '../../data/auth';
import { useNow } from '../../device/clock';

/** link: she has just come by one. password: she can type hers. none: she must ask for a link. */
export function useProof(): 'link' | 'password' | 'none' {
  const { hasPassword } = useAccount();
  const usedAt: Instant | null = useLinkUsedAt();
  const now = useNow();
  if (usedAt && now < addMinutes(usedAt, LINK_MINUTES - 1)) return 'link';
  return hasPassword ? 'password' : 'none';
}
