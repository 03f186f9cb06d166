const ANSWER_LINK_PATTERN = /\/voice\/(traffic|route)\b/;

let invocationCount = 0;

export function createInvocationId(): string {
  invocationCount += 1;
  return String(invocationCount);
}

/** Makes each incoming voice link unique, because a link to the open screen changes nothing. */
export function addInvocationId({ path }: { path: string }): string {
  if (!ANSWER_LINK_PATTERN.test(path)) return path;
  return `${path}${path.includes('?') ? '&' : '?'}invocationId=${createInvocationId()}`;
}
