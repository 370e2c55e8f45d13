import { type ReactNode, type Ref, useLayoutEffect, useRef } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** Set this localStorage key to a number such as 2, and reload, to preview a phone's large text. */
const FONT_SCALE_STORAGE_KEY = 'font-scale';

/** In a row, CSS shrinks text by default. Yoga does not, and only limits it to the row's width. */
const YOGA_TEXT_DEFAULTS = { flexShrink: 0, maxWidth: '100%' } as const;

/** The shape of react-native-web's Text and TextInput, which are made with forwardRef. */
interface TextComponent {
  render(props: TextProps, ref: Ref<unknown>): ReactNode;
}

function getScaledStyle({ style, allowFontScaling = true, maxFontSizeMultiplier }: TextProps, fontScale: number) {
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
  return { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}

function shrinkFontToFit(element: HTMLElement, fontSize: number) {
  element.style.fontSize = `${fontSize}px`;
  const range = document.createRange();
  range.selectNodeContents(element);
  const widthRatio = element.getBoundingClientRect().width / range.getBoundingClientRect().width;
  if (widthRatio < 1) element.style.fontSize = `${Math.floor(fontSize * widthRatio)}px`;
}

function scaleComponent(component: TextComponent, fontScale: number) {
  const { render } = component;
  component.render = function ScaledText(props, ref) {
    const fittedElementRef = useRef<HTMLElement>(null);
    const scaledStyle = getScaledStyle(props, fontScale);
    useLayoutEffect(() => {
      const element = fittedElementRef.current;
      const { fontSize } = scaledStyle;
      if (!element?.parentElement || !fontSize) return;
      const observer = new ResizeObserver(() => shrinkFontToFit(element, fontSize));
      observer.observe(element.parentElement);
      return () => observer.disconnect();
    });
    const { flex } = StyleSheet.flatten(props.style) ?? {};
    const style = [flex === undefined && YOGA_TEXT_DEFAULTS, props.style, scaledStyle];
    return render({ ...props, style }, props.adjustsFontSizeToFit ? fittedElementRef : ref);
  };
}

/**
 * Imitates the phone's font scale, which react-native-web fixes at 1: text and `useWindowDimensions` follow it, within
 * `allowFontScaling`, `maxFontSizeMultiplier` and `adjustsFontSizeToFit`. Call before the first render.
 */
export function applyStoredFontScale() {
  const fontScale = Number(localStorage.getItem(FONT_SCALE_STORAGE_KEY) ?? 1);
  if (fontScale === 1) return;

  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => (window.fontScale = fontScale));
  for (const component of [Text, TextInput]) scaleComponent(component as unknown as TextComponent, fontScale);
}
