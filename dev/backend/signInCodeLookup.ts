export interface SentSignInCode {
  to: string;
  code: string;
}

/** The newest sign-in code among `emails`, for `address` or for anyone. */
export function findLatestSignInCode(
  emails: { to: string; subject: string }[],
  address?: string,
): SentSignInCode | undefined {
  const email = emails.findLast(({ to, subject }) => to === (address ?? to) && /^\d{6} is your/.test(subject));
  return email && { to: email.to, code: email.subject.slice(0, 6) };
}
