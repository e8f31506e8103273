import {createContext, useContext, type ForwardRefRenderFunction} from 'react';
import {Dimensions, StyleSheet, Text, TextInput, type TextProps} from 'react-native';

/** react-native-web creates `Text` and `TextInput` with `forwardRef`. */
interface TextComponent {
  render: ForwardRefRenderFunction<unknown, TextProps>;
}

/** Nested text inherits its parent's limit, as it does on a phone. */
const MaxScaleContext = createContext(Infinity);

function scaleStyle(style: TextProps['style'], scale: number): TextProps['style'] {
  const {fontSize, lineHeight} = StyleSheet.flatten([style]);
  return [
    style,
    {fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale},
  ];
}

function scaleComponent(component: TextComponent, fontScale: number): void {
  const {render} = component;
  component.render = function ScaledText(props, ref) {
    const inheritedMaxScale = useContext(MaxScaleContext);
    const {allowFontScaling = true, maxFontSizeMultiplier} = props;
    const maxScale = allowFontScaling ? (maxFontSizeMultiplier ?? inheritedMaxScale) : 1;
    const style = scaleStyle(props.style, Math.min(fontScale, maxScale));
    return <MaxScaleContext value={maxScale}>{render({...props, style}, ref)}</MaxScaleContext>;
  };
}

/** Applies a phone's text size setting, which react-native-web lacks. Call it before rendering. */
export function emulateFontScale(fontScale: number): void {
  const setWindowFontScale = () => Object.assign(Dimensions.get('window'), {fontScale});
  setWindowFontScale();
  Dimensions.addEventListener('change', setWindowFontScale);

  for (const component of [Text, TextInput] as unknown as TextComponent[]) {
    scaleComponent(component, fontScale);
  }
}
