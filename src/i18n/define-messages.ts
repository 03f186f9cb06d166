/** Fails to compile when `en` does not have exactly the keys of `tr`. */
export function defineMessages<T>(messages: { tr: T; en: NoInfer<T> }): Record<'tr' | 'en', T> {
  return messages;
}
