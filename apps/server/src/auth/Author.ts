import { CONSOLE_PATH, type SessionReply, SETUP_PARAMETER } from '@curve-sketch/content/api';
import * as v from 'valibot';
import { Refused } from '../errors';
import { type DataFolder } from '../storage/DataFolder';
import { hashNewPassword, type PasswordHash, PasswordHashSchema, passwordMatches } from './password';
import { holdsToken, newToken, TokensSchema, withoutToken, withToken } from './tokens';

export const SESSION_SECONDS = 12 * 60 * 60;
const SETUP_SECONDS = 24 * 60 * 60;
const ACCOUNT_FILE = 'author.json';

const AccountSchema = v.object({
  password: v.nullable(PasswordHashSchema),
  sessions: TokensSchema,
  setupLinks: TokensSchema,
  /** Where the server was last reached, for the link that a reset prints. */
  origin: v.nullable(v.string()),
});
type Account = v.InferOutput<typeof AccountSchema>;

const NO_ACCESS = { password: null, sessions: [], setupLinks: [] } satisfies Partial<Account>;

const setupLink = (origin: string, token: string): string => `${origin}${CONSOLE_PATH}#${SETUP_PARAMETER}=${token}`;

/** The one account. It is read from disk each time, so a reset by the command takes effect in a running server. */
export class Author {
  constructor(private readonly folder: DataFolder) {}

  /** Notes the server's address, and returns a set-up link as long as there is no password. */
  async serverStarted(origin: string): Promise<string | null> {
    const token = newToken();
    const { password } = await this.update((account) => ({
      origin,
      setupLinks: account.password ? [] : withToken(account.setupLinks, token, SETUP_SECONDS),
    }));
    return password ? null : setupLink(origin, token);
  }

  /** Forgets the password, every session and every earlier link, and returns a new set-up link. */
  async reset(defaultOrigin: string): Promise<string> {
    const token = newToken();
    const { origin } = await this.update(() => ({ ...NO_ACCESS, setupLinks: withToken([], token, SETUP_SECONDS) }));
    return setupLink(origin ?? defaultOrigin, token);
  }

  async stateOf(session: string): Promise<SessionReply['state']> {
    const { password, sessions } = await this.read();
    if (!password) return 'needsSetup';
    return holdsToken(sessions, session) ? 'signedIn' : 'signedOut';
  }

  async setUp(token: string, password: string): Promise<string> {
    const requireLink = ({ setupLinks }: Account): void => {
      if (!holdsToken(setupLinks, token)) throw new Refused({ code: 'badSetupLink' });
    };
    requireLink(await this.read());
    return this.startSession(requireLink, await hashNewPassword(password));
  }

  async signIn(password: string): Promise<string> {
    return this.startSession(await this.checkPassword(password));
  }

  async changePassword(current: string, password: string): Promise<string> {
    return this.startSession(await this.checkPassword(current), await hashNewPassword(password));
  }

  async signOut(session: string): Promise<void> {
    await this.update(({ sessions }) => ({ sessions: withoutToken(sessions, session) }));
  }

  /** Hashing is slow and runs outside the lock, so this returns a test that the password is still the same. */
  private async checkPassword(typed: string): Promise<(account: Account) => void> {
    const { password } = await this.read();
    if (!password || !(await passwordMatches(typed, password))) throw new Refused({ code: 'wrongPassword' });
    return (account) => {
      if (account.password?.hash !== password.hash) throw new Refused({ code: 'wrongPassword' });
    };
  }

  /** A new password ends every other session. */
  private async startSession(confirm: (account: Account) => void, newPassword?: PasswordHash): Promise<string> {
    const session = newToken();
    await this.update((account) => {
      confirm(account);
      const kept = newPassword ? { ...NO_ACCESS, password: newPassword } : account;
      return { ...kept, sessions: withToken(kept.sessions, session, SESSION_SECONDS) };
    });
    return session;
  }

  private async read(): Promise<Account> {
    return (await this.folder.readJson(ACCOUNT_FILE, AccountSchema)) ?? { ...NO_ACCESS, origin: null };
  }

  private update(change: (account: Account) => Partial<Account>): Promise<Account> {
    return this.folder.exclusively('author', async () => {
      const account = await this.read();
      const changed = { ...account, ...change(account) };
      await this.folder.writeJson(ACCOUNT_FILE, changed);
      return changed;
    });
  }
}
