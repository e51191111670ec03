import { localServices } from './services';

import type { CommandInput, CommandName, CommandResult } from '@domain/commands';
import type { User } from '@domain/people/user';
import { areas } from '@server/areas';
import type { Context, Services } from '@server/core/context';
import { runDueJobs } from '@server/core/jobs';
import { dispatch } from '@server/dispatch';
import { newPerson, writePerson } from '@server/people/records';

import { PROJECT_ID } from './ports';

export const SAMPLE_PASSWORD = 'branchline-sample';

export type Person = User & { password: string };

/** The real server code in this process, on the emulators: for sample data, tests and benchmarks. */
export function connectBackend(projectId = PROJECT_ID, overrides: Partial<Services> = {}) {
  const ctx: Context = { ...localServices(projectId), ...overrides, areas };

  /** An active person who is not stored yet. */
  function makePerson(details: Partial<Person> = {}): Person {
    const roles = details.roles ?? ['member'];
    const invited = newPerson(ctx, {
      email: '',
      displayName: `Sample ${roles.join(' ')}`,
      roles,
      locationId: null,
      locale: 'en',
    });
    const accepted = {
      status: 'active',
      activatedAt: ctx.now(),
      inviteState: null,
      claimsVersion: 1,
      claimedRoles: roles,
    } as const;
    return {
      ...invited,
      ...accepted,
      email: `${invited.id.toLowerCase()}@example.com`,
      password: SAMPLE_PASSWORD,
      ...details,
    };
  }

  /** Stores active people who have no login, which is quick for thousands. */
  async function addCrowd(details: Partial<Person>[]): Promise<Person[]> {
    const people = details.map(makePerson);
    for (let start = 0; start < people.length; start += 250) {
      const batch = ctx.db.batch();
      for (const { password, ...person } of people.slice(start, start + 250)) writePerson(ctx, batch, person);
      await batch.commit();
    }
    return people;
  }

  return {
    ctx,
    db: ctx.db,
    addCrowd,

    /** Stores a person as if they had just accepted their invite: a member, unless the details say otherwise. */
    async addPerson(details: Partial<Person> = {}): Promise<Person> {
      const person = makePerson(details);
      await addCrowd([person]);
      await ctx.auth.createUser({ uid: person.id, email: person.email, password: person.password });
      await ctx.auth.setCustomUserClaims(person.id, { roles: person.roles, version: 1 });
      for (const area of areas) await area.followPeople?.(ctx, [person]);
      return person;
    },

    /** Calls a command with the token that this person held when they were added. */
    call: <Name extends CommandName>(caller: User | null, name: Name, input: CommandInput<Name>) =>
      dispatch(ctx, { name, input }, caller ? { uid: caller.id, roles: caller.roles } : undefined) as Promise<
        CommandResult<Name>
      >,

    /** Runs the waiting jobs, and those that they start. */
    async runJobs(): Promise<void> {
      while ((await runDueJobs(ctx)) > 0);
    },

    /** Delivers one event of a trigger. */
    async fire(name: string, id: string, params: Record<string, string> = {}): Promise<void> {
      const trigger = areas.map((area) => area.triggers?.[name]).find(Boolean);
      if (!trigger) throw new Error(`There is no trigger named ${name}`);
      await trigger.run(ctx, id, { ...params, id });
    },
  };
}

export type Backend = ReturnType<typeof connectBackend>;
