interface MessageTree {
  [key: string]: string | MessageTree;
}

/** Declares one feature's text in both languages. The type check fails unless their keys are identical. */
export function defineMessages<Messages extends MessageTree>(messages: { en: Messages; th: NoInfer<Messages> }) {
  return messages;
}
