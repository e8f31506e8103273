import {View} from 'react-native';

import {useCurrentUser} from '@features/auth';
import {getFirstName} from '@features/conversations';
import {AppText} from '@shared/components/AppText';

import {getGreeting} from '../services/headlines';

interface HomeHeadingProps {
  headline: string;
  now: number;
}

export function HomeHeading({headline, now}: HomeHeadingProps) {
  const firstName = getFirstName(useCurrentUser().displayName);

  return (
    <View>
      <AppText tone="neutral">{`${getGreeting(now)}, ${firstName}`}</AppText>
      <AppText role="heading" variant="headline">
        {headline}
      </AppText>
    </View>
  );
}
