import type { Walk } from '@sidelight/contracts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { hostWalkAgain } from '../../api/hosting.ts';
import { useAppNavigation } from '../../navigation/routes.ts';

/** `mutate(walkId)` makes a draft from one of the user's walks and opens it in the editor. */
export function useHostAgain(): UseMutationResult<Walk, Error, string> {
  const navigation = useAppNavigation();
  return useMutation({
    mutationFn: hostWalkAgain,
    onSuccess: (draft) => navigation.navigate('WalkEditor', { walkId: draft.id }),
  });
}
