import { Anuphan_400Regular } from '@expo-google-fonts/anuphan/400Regular';
import { Anuphan_600SemiBold } from '@expo-google-fonts/anuphan/600SemiBold';
import { Prompt_600SemiBold } from '@expo-google-fonts/prompt/600SemiBold';

export const FONT_SOURCES = { Anuphan_400Regular, Anuphan_600SemiBold, Prompt_600SemiBold };

function defineFont(fontFamily: keyof typeof FONT_SOURCES, fontSize: number, lineHeight: number) {
  // Each weight is its own family; any other fontWeight would make the platform synthesise bold on top of it.
  return { fontFamily, fontSize, lineHeight, fontWeight: 'normal', letterSpacing: 0 } as const;
}

// Line heights under about 1.4 times the font size clip Thai tone marks.
export const typography = {
  display: defineFont('Prompt_600SemiBold', 40, 56),
  amount: defineFont('Prompt_600SemiBold', 32, 44),
  screenTitle: defineFont('Prompt_600SemiBold', 24, 36),
  title: defineFont('Prompt_600SemiBold', 20, 30),
  section: defineFont('Prompt_600SemiBold', 17, 26),
  button: defineFont('Anuphan_600SemiBold', 16, 24),
  body: defineFont('Anuphan_400Regular', 15, 23),
  bodyStrong: defineFont('Anuphan_600SemiBold', 15, 23),
  caption: defineFont('Anuphan_400Regular', 13, 20),
  captionStrong: defineFont('Anuphan_600SemiBold', 13, 20),
  label: defineFont('Anuphan_400Regular', 12, 20),
  labelStrong: defineFont('Anuphan_600SemiBold', 12, 20),
};

/** The limit on the phone's font scale for content. */
export const MAX_FONT_SCALE = 2;
/** The limit for text in the header and the Offline banner, which do not scroll away. */
export const MAX_HEADER_FONT_SCALE = 1.4;

export type TextVariant = keyof typeof typography;
