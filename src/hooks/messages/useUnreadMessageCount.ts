import { useLinks } from '@/hooks/links/useLinks';

export function useUnreadMessageCount(): number {
  const { data: links = [] } = useLinks();
  return links.reduce((sum, link) => sum + link.unreadCount, 0);
}
