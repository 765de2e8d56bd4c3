export function normalizeEmail(email) {
  return email.toLowerCase();
}
