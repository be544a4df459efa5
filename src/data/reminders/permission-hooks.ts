import { useIsMutating, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/contexts/services-context';
import { useAppStateChange } from '@/hooks/use-app-state-change';
import type { NotificationPermission } from '@/services/notifier';

const permissionKey = ['notificationPermission'];

/** Returns undefined while it is being read or requested. It is rechecked on each foregrounding. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { notifier } = useServices();
  const isRequesting = useIsMutating({ mutationKey: permissionKey }) > 0;
  const { data, refetch } = useQuery({ queryKey: permissionKey, queryFn: notifier.getPermission });

  useAppStateChange((status) => {
    if (status === 'active') void refetch();
  });

  return isRequesting ? undefined : data;
}

/** The system shows its prompt only while the user has not given a final answer. */
export function useRequestNotificationPermission(): () => void {
  const { notifier } = useServices();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationKey: permissionKey,
    mutationFn: notifier.requestPermission,
    onSuccess: (permission) => queryClient.setQueryData(permissionKey, permission),
    // The permission notice remains visible after a failure.
    meta: { errorMessage: null },
  });
  return () => mutate();
}
