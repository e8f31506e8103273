import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

import type {ApiErrorCode} from '@core/api/ApiError';
import {getErrorMessage} from '@core/api/errorMessages';
import {NoticeBanner} from '@shared/components/NoticeBanner';

interface SignInNoticeProps {
  errorCode: ApiErrorCode;
}

export function SignInNotice({errorCode}: SignInNoticeProps) {
  const message = getErrorMessage({code: errorCode});
  const tone = errorCode === 'invalid_token' ? 'warning' : 'danger';

  // iOS has no live regions.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return <NoticeBanner icon={CircleAlert} tone={tone} message={message} isRounded />;
}
