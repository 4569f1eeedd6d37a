/** `allowedEmails` holds lowercase addresses, `@domain` entries (without subdomains) or `*`. */
export function isEmailAllowed(email: string, allowedEmails: string[]): boolean {
  const address = email.toLowerCase();
  return allowedEmails.some(
    (entry) =>
      entry === '*' || (entry.startsWith('@') ? address.endsWith(entry) : address === entry),
  );
}
