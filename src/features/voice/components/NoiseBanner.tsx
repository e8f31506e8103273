import EarOff from 'lucide-react-native/icons/ear-off';

import {NoticeBanner} from '@shared/components/NoticeBanner';
import {useAppSelector} from '@shared/hooks/useAppStore';

import {NOISE_NOTICE} from '../services/notices';

export function NoiseBanner() {
  const isTooNoisy = useAppSelector(state => state.voice.isTooNoisy);

  return isTooNoisy ? <NoticeBanner icon={EarOff} {...NOISE_NOTICE} /> : null;
}
