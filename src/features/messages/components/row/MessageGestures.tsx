import MessageSquareReply from 'lucide-react-native/icons/message-square-reply';
import {useState, type ReactNode} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

import {useDeviceServices} from '@core/device/DeviceServicesContext';
import {IconTile} from '@shared/components/IconTile';

import {useMessageActions} from '../../hooks/useMessageActions';
import {isStoredMessage} from '../../services/listRows';
import {canStartReply, listMenuOptions} from '../../services/menuOptions';
import type {ListEntry} from '../../types';

const LONG_PRESS_DURATION_MS = 350;
const SWIPE_ACTIVATION_DISTANCE = 16;
const SWIPE_REPLY_DISTANCE = 56;

interface MessageGesturesProps {
  entry: ListEntry;
  isOwn: boolean;
  children: ReactNode;
}

/** A long press opens the menu. A left swipe opens the thread; a right swipe is iOS's Back. */
export function MessageGestures({entry, isOwn, children}: MessageGesturesProps) {
  const actions = useMessageActions();
  const {haptics} = useDeviceServices();
  const [translateX] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);

  const longPress = Gesture.LongPress()
    .withTestId(`long-press-${entry.clientId}`)
    .enabled(listMenuOptions(entry, isOwn, actions).length > 0)
    .runOnJS(true)
    .minDuration(LONG_PRESS_DURATION_MS)
    .onStart(() => {
      haptics.playFeedback('impact');
      actions.openMenu(entry);
    });

  const swipe = Gesture.Pan()
    .withTestId(`swipe-${entry.clientId}`)
    .enabled(isStoredMessage(entry) && canStartReply(actions))
    .runOnJS(true)
    .activeOffsetX(-SWIPE_ACTIVATION_DISTANCE)
    .failOffsetX(SWIPE_ACTIVATION_DISTANCE)
    .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onStart(() => setIsSwiping(true))
    .onUpdate(({translationX}) =>
      translateX.setValue(Math.min(Math.max(translationX, -SWIPE_REPLY_DISTANCE), 0)),
    )
    .onEnd(({translationX}, isCompleted) => {
      Animated.timing(translateX, {toValue: 0, duration: 150, useNativeDriver: false}).start(() =>
        setIsSwiping(false),
      );
      if (isCompleted && translationX <= -SWIPE_REPLY_DISTANCE && isStoredMessage(entry)) {
        haptics.playFeedback('selection');
        actions.openThread(entry);
      }
    });

  return (
    <GestureDetector gesture={Gesture.Race(longPress, swipe)} touchAction="pan-y">
      <View collapsable={false}>
        <Animated.View style={{transform: [{translateX}]}}>
          {children}
          {isSwiping && (
            <View style={styles.replyHint}>
              <IconTile icon={MessageSquareReply} size={32} />
            </View>
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  replyHint: {position: 'absolute', top: 0, bottom: 0, left: '100%', justifyContent: 'center'},
});
