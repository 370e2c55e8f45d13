export const FONT_PATHS = {
  heading: require.resolve('@expo-google-fonts/prompt/600SemiBold/Prompt_600SemiBold.ttf'),
  body: require.resolve('@expo-google-fonts/anuphan/400Regular/Anuphan_400Regular.ttf'),
  strong: require.resolve('@expo-google-fonts/anuphan/600SemiBold/Anuphan_600SemiBold.ttf'),
};
