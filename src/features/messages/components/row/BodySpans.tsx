import {useMemo} from 'react';
import {Linking, Text} from 'react-native';
import {shallowEqual} from 'react-redux';

import {selectMemberName} from '@features/conversations';
import {findLoadIdentifiers, selectLoadIndex, useOpenLoadByIdentifier} from '@features/loads';
import {createStylesHook} from '@shared/hooks/createStylesHook';
import {useAppSelector} from '@shared/hooks/useAppStore';
import {useToast} from '@shared/hooks/useToast';
import {preventLineBreaks, preventReferenceBreaks} from '@shared/utils/lineBreaks';

import {splitBody, type BodySegment} from '../../services/bodySegments';

interface BodySpansProps {
  body: string;
  mentionIds: string[];
  isOwn: boolean;
}

/** Renders a message's text, mentions and links inside a text element labelled with `body`. */
export function BodySpans({body, mentionIds, isOwn}: BodySpansProps) {
  const styles = useStyles();
  const showToast = useToast();
  const openLoad = useOpenLoadByIdentifier();
  const loadIndex = useAppSelector(selectLoadIndex);
  const mentionNames = useAppSelector(
    state => mentionIds.map(id => selectMemberName(state, id)),
    shallowEqual,
  );
  const segments = useMemo(
    () => splitBody(body, mentionNames, findLoadIdentifiers(body, loadIndex)),
    [body, loadIndex, mentionNames],
  );

  function openUrl(url: string) {
    Linking.openURL(url).catch(() => showToast('No app on this phone can open that.', 'error'));
  }

  function renderSegment(segment: BodySegment, index: number) {
    switch (segment.kind) {
      case 'text':
        return preventReferenceBreaks(segment.text);
      case 'mention':
        return (
          <Text key={index} style={[styles.mention, !isOwn && styles.tinted]}>
            {segment.text}
          </Text>
        );
      case 'link':
      case 'load':
        return (
          <Text
            key={index}
            role="link"
            aria-label={segment.text}
            onPress={() =>
              segment.kind === 'link' ? openUrl(segment.url) : openLoad(segment.text)
            }
            style={[styles.link, !isOwn && styles.tinted]}>
            {segment.kind === 'load' ? preventLineBreaks(segment.text) : segment.text}
          </Text>
        );
    }
  }

  return segments.map(renderSegment);
}

const useStyles = createStylesHook(({tones}) => ({
  mention: {fontWeight: '700'},
  link: {textDecorationLine: 'underline'},
  tinted: {color: tones.info.foreground},
}));
