import type {Org, User} from '@core/api/generated';
import {useAppSelector} from '@shared/hooks/useAppStore';

import {selectLastProfile} from '../state/authSlice';

function useProfile() {
  const profile = useAppSelector(selectLastProfile);
  if (!profile) {
    throw new Error('useCurrentUser and useCurrentOrg require a signed-in screen');
  }
  return profile;
}

/** For signed-in screens. It keeps its value between sign-out and the screen's unmount. */
export function useCurrentUser(): User {
  return useProfile().user;
}

/** For signed-in screens. It keeps its value between sign-out and the screen's unmount. */
export function useCurrentOrg(): Org {
  return useProfile().org;
}
