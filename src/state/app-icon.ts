import { useServiceQuery } from './queries';

export function useAppIconId() {
  return useServiceQuery(['appIconId'], ({ ports }) => ports.appIcons.getIconId());
}
