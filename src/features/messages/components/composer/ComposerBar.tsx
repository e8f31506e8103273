import ArrowUp from 'lucide-react-native/icons/arrow-up';
import AtSign from 'lucide-react-native/icons/at-sign';
import Check from 'lucide-react-native/icons/check';
import {useRef, useState, type ReactNode} from 'react';
import {TextInput, useWindowDimensions, View} from 'react-native';

import type {ApiErrorCode} from '@core/api/ApiError';
import type {Conversation} from '@core/api/generated';
import {useDeviceServices} from '@core/device/DeviceServicesContext';
import type {Member} from '@features/conversations';
import type {Draft} from '@features/outbox';
import {BottomActionBar} from '@shared/components/BottomActionBar';
import {IconButton} from '@shared/components/IconButton';
import {MIN_TOUCH_TARGET, SPACING, TYPOGRAPHY} from '@shared/constants/theme';
import {createStylesHook} from '@shared/hooks/createStylesHook';
import {useTheme} from '@shared/hooks/useTheme';

import {useMentionInput} from '../../hooks/useMentionInput';
import {ComposerNotices} from './ComposerNotices';
import {MentionPicker} from './MentionPicker';

const MAX_INPUT_HEIGHT = 132;
/** The narrowest window, at the default text size, in which a word fits beside the @ button. */
const MENTION_BUTTON_MIN_WIDTH = 175;

const SUBMIT_BUTTONS = {
  send: {icon: ArrowUp, label: 'Send'},
  edit: {icon: Check, label: 'Save'},
};

interface ComposerBarProps {
  mode: keyof typeof SUBMIT_BUTTONS;
  conversation: Conversation | undefined;
  draft: Draft;
  placeholder: string;
  isBusy?: boolean;
  /** A button before the text field. */
  leadingAction?: ReactNode;
  /** A button at the end of the text field. */
  fieldAction?: ReactNode;
  /** Shown above the text field. */
  children?: ReactNode;
  onChange: (draft: Draft) => void;
  /** Returns null, or the code of the error to show above the text. */
  onSubmit: () => ApiErrorCode | null | Promise<ApiErrorCode | null>;
}

export function ComposerBar({
  mode,
  conversation,
  draft,
  placeholder,
  isBusy,
  leadingAction,
  fieldAction,
  children,
  onChange,
  onSubmit,
}: ComposerBarProps) {
  const styles = useStyles();
  const {colors, isDark} = useTheme();
  const {haptics} = useDeviceServices();
  const {width, fontScale} = useWindowDimensions();
  const inputRef = useRef<TextInput>(null);
  const [errorCode, setErrorCode] = useState<ApiErrorCode | null>(null);
  const {inputProps, suggestions, insertMentionSign, pickMention} = useMentionInput(
    conversation,
    draft,
    handleChange,
  );

  function handleChange(nextDraft: Draft) {
    setErrorCode(null);
    onChange(nextDraft);
  }

  function handleMentionPress() {
    insertMentionSign();
    inputRef.current?.focus();
  }

  function handleMentionPick(member: Member) {
    pickMention(member);
    inputRef.current?.focus();
  }

  async function handleSubmit() {
    const submitErrorCode = await onSubmit();
    haptics.playFeedback(submitErrorCode ? 'error' : 'selection');
    setErrorCode(submitErrorCode);
  }

  return (
    <>
      {suggestions.length > 0 && <MentionPicker members={suggestions} onPick={handleMentionPick} />}
      <BottomActionBar>
        {children}
        <ComposerNotices conversation={conversation} draft={draft} errorCode={errorCode} />
        <View style={styles.row}>
          {leadingAction}
          <View style={styles.field}>
            <TextInput
              {...inputProps}
              ref={inputRef}
              multiline
              autoFocus={mode === 'edit'}
              aria-label="Message"
              placeholder={placeholder}
              placeholderTextColor={colors.secondaryText}
              keyboardAppearance={isDark ? 'dark' : 'light'}
              style={styles.input}
            />
            {width / fontScale >= MENTION_BUTTON_MIN_WIDTH && (
              <IconButton
                icon={AtSign}
                label="Mention someone"
                variant="subtle"
                onPress={handleMentionPress}
              />
            )}
            {fieldAction}
          </View>
          <IconButton
            {...SUBMIT_BUTTONS[mode]}
            variant={draft.text.trim() || draft.attachments?.length ? 'primary' : 'tinted'}
            isDisabled={isBusy}
            onPress={handleSubmit}
          />
        </View>
      </BottomActionBar>
    </>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    marginHorizontal: -SPACING.xs,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderRadius: MIN_TOUCH_TARGET / 2,
    backgroundColor: colors.page,
  },
  input: {
    ...TYPOGRAPHY.message,
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingTop: 11,
    paddingBottom: 11,
    paddingLeft: SPACING.lg,
    paddingRight: 0,
    color: colors.text,
  },
}));
