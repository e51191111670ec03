import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { MemoryOption } from 'firebase-functions/options';
import type { z } from 'zod';

import type { Command, ResultOf } from '@domain/common/command';
import type { FileScope, ScopeKind } from '@domain/files/scope';
import type { User } from '@domain/people/user';

import type { Mailer, MailKind } from '../mail/mail-kind';
import type { PushSender } from '../notifications/push-sender';

/** What an entry point hands in. */
export interface Services {
  db: Firestore;
  auth: Auth;
  mailer: Mailer;
  pushSender?: PushSender;
  /** The web build's address without a trailing slash; links in mails start with it. */
  appUrl: string;
  now: () => number;
}

/** What every handler receives. Areas reach each other through `areas`, so that none imports another in a circle. */
export interface Context extends Services {
  areas: readonly Area[];
}

/** The handlers of one area's command table. The caller's roles are those in both the token and the user document. */
export type Handlers<Table extends Record<string, Command>> = {
  [Name in keyof Table]: (
    ctx: Context,
    input: z.output<Table[Name]['input']>,
    caller: Table[Name]['access'] extends 'anyone' ? null : User,
  ) => Promise<ResultOf<Table[Name]>>;
};

/** Arrives at least once and in any order, so it gets only ids: it reads the document as it is now. */
export interface Trigger {
  /** A path whose last wildcard is `{id}`, such as `tickets/{id}`. */
  document: string;
  on: 'create' | 'write';
  /** Where it needs more than usual. */
  memory?: MemoryOption;
  run: (ctx: Context, id: string, params: Record<string, string>) => Promise<void>;
}

/** Timed work: a plain function of `ctx.now()`, called every minute, sometimes twice at once. */
export type Sweep = (ctx: Context) => Promise<unknown>;

/** Long work that goes a page at a time; made by `defineJob`. */
export interface JobKind {
  kind: string;
  advance: (ctx: Context, state: unknown) => Promise<unknown>;
}

type Verdict = boolean | Promise<boolean>;

/** Who may do what with the files of one kind of record. A file always opens for its uploader. */
export interface FileScopeRules {
  /** The record need not exist yet: attachments are uploaded before it is written. */
  mayUpload: (ctx: Context, scope: FileScope, caller: User) => Verdict;
  /** Whether the caller can read a record in this scope that lists `url` now. */
  mayRead: (ctx: Context, scope: FileScope, url: string, caller: User) => Verdict;
  /** Whether any record in this scope lists `url`, drafts and old versions included. If not, the sweep removes the file. */
  isListed: (ctx: Context, scope: FileScope, url: string) => Verdict;
}

export interface Area {
  /** By the name under which each is deployed. */
  triggers?: Record<string, Trigger>;
  sweeps?: Sweep[];
  /** Quick sweeps whose minute matters to people. They have a schedule of their own, which nothing slow shares. */
  punctual?: Sweep[];
  jobs?: JobKind[];
  /** Hears of a job, of any area, that keeps failing. */
  onStuckJob?: (ctx: Context, kind: string) => Promise<void>;
  mails?: MailKind<Context>[];
  fileScopes?: Partial<Record<ScopeKind, FileScopeRules>>;
  /** Brings the area's records in line with these people as they are now: their status, roles or location changed. */
  followPeople?: (ctx: Context, people: User[]) => Promise<void>;
  /**
   * Removes a disabled person from the area's records, putting `aliasId` where a record stays. It does a bounded
   * amount of work and returns how many records it changed; it is called again until that is zero.
   */
  erase?: (ctx: Context, userId: string, aliasId: string) => Promise<number>;
  /** The queries that find a person's own records for "Download my data", by the name of their section. */
  ownRecords?: (ctx: Context, userId: string) => Record<string, FirebaseFirestore.Query>;
}
