// Reads addresses as mail programs and spreadsheets copy them. An entry without a valid address is
// reported, never dropped, so that nobody on the list is left out unnoticed.
import { z } from 'zod';
import { LIMITS } from '../limits';
import { formatCount } from '../presentation/format';
import { accountEmailSchema, EMAIL_MESSAGE } from '../primitives';
import { invitationInputSchema } from './userSchemas';

const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** A display name may contain separators, or an address other than the recipient's. */
const DISPLAY_NAME = /("[^"<\n]{0,200}"|\([^()\n]{0,200}\)) ?(?=<)/g;
const TOKEN_SEPARATOR = /[\s<>()[\]:"“”|]+/;
const OUTER_PUNCTUATION = /^['‘•]|['’.]{1,3}$/g;
const COLUMN_HEADER = /\be-?mails?\b/i;
/** An address that lacks its "@". */
const DOMAIN_ENDING = /\w\.(com|org|net|gov|edu|mil|us)>?$/i;

export interface EmailList {
  /** Distinct and in lower case. */
  emails: string[];
  invalidEntries: string[];
}

function listCandidates(entry: string): string[] {
  if (!entry.includes('@')) return [entry.replace(/\s+/g, ' ')];
  return entry.split(/[,\t]/).flatMap(cell => {
    if (!cell.includes('@')) return DOMAIN_ENDING.test(cell.trim()) ? cell.trim() : [];
    return cell
      .split(TOKEN_SEPARATOR)
      .filter(token => token.includes('@'))
      .map(token => token.replace(OUTER_PUNCTUATION, '').replace(/’/g, "'"));
  });
}

export function parseEmailList(text: string): EmailList {
  const entries = text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(DISPLAY_NAME, '')
    .split(/[\r\n;]/)
    .map(entry => entry.trim())
    .filter(entry => /[^\s,"]/.test(entry))
    .filter((entry, index) => index > 0 || entry.includes('@') || !COLUMN_HEADER.test(entry));
  const emails = new Set<string>();
  const invalidEntries = new Set<string>();
  for (const candidate of entries.flatMap(listCandidates)) {
    const { data: email } = accountEmailSchema.safeParse(candidate);
    if (email) emails.add(email);
    else invalidEntries.add(candidate);
  }
  return { emails: [...emails], invalidEntries: [...invalidEntries] };
}

/** The hint of the field that holds `text`. */
export function describeEmailList(text: string): string {
  const { emails, invalidEntries } = parseEmailList(text.slice(0, LIMITS.emailListLength));
  if (emails.length === 0) return 'Type one, or paste a list from an e-mail or a spreadsheet.';
  const summary = `${formatCount(emails.length, 'address', 'addresses')} found.`;
  return invalidEntries.length > 0
    ? `${summary} ${formatCount(invalidEntries.length, 'entry has', 'entries have')} no valid address.`
    : summary;
}

const LIMIT_MESSAGE = `Invite up to ${LIMITS.invitationsPerRequest} people at a time.`;

export const invitationFormSchema = invitationInputSchema.pick({ role: true }).extend({
  emailList: z
    .string()
    .max(LIMITS.emailListLength, LIMIT_MESSAGE)
    .transform(parseEmailList)
    .pipe(
      z
        .custom<EmailList>()
        .refine(({ emails }) => emails.length > 0, EMAIL_MESSAGE)
        .refine(({ emails }) => emails.length <= LIMITS.invitationsPerRequest, LIMIT_MESSAGE),
    ),
});
