import { createHash } from 'node:crypto';

import {
  splitContent,
  type CallableName,
  type CallableRequest,
  type CallableResponse,
  type Content,
  type Licence,
  type Reminder,
  type SurveyAssignment,
  type User,
} from '@saltchuck/domain';
import { buildContent } from '@saltchuck/domain/testing';
import { pick } from 'es-toolkit/object';

import type { Backend } from '@/services/backend/backend';
import { BackendError } from '@/services/backend/backendError';

type Handlers = {
  [Name in CallableName]?: (
    request: CallableRequest<Name>,
  ) => CallableResponse<Name> | Promise<CallableResponse<Name>>;
};

/** What the server holds and how it answers. A test can change any of it while the app runs. */
export interface ServerState {
  /** `stalled` requests never settle. */
  network: 'online' | 'offline' | 'stalled';
  content: Content;
  user?: User;
  licences: Licence[];
  surveyAssignments: SurveyAssignment[];
  reminders: Reminder[];
  /** A function without a handler is unreachable. */
  handlers: Handlers;
  calls: { name: CallableName; request: unknown }[];
}

export function createServerState(overrides: Partial<ServerState> = {}): ServerState {
  return {
    network: 'online',
    content: buildContent(),
    licences: [],
    surveyAssignments: [],
    reminders: [],
    handlers: {},
    calls: [],
    ...overrides,
  };
}

export function serveContent(
  content: Content,
  requestedHashes: string[],
): CallableResponse<'getContent'> {
  const entries = splitContent(content)
    .map((section) => JSON.stringify(section))
    .map((json) => [createHash('sha256').update(json).digest('hex').slice(0, 16), json] as const);
  return {
    manifest: { updatedAt: content.updatedAt, sectionHashes: entries.map(([hash]) => hash) },
    sectionJsonByHash: pick(Object.fromEntries(entries), requestedHashes),
  };
}

function getHandlers({ content, user, handlers }: ServerState): Handlers {
  return {
    getContent: ({ sectionHashes }) => serveContent(content, sectionHashes),
    requestSignInCode: () => ({}),
    requestAccountDeletion: () => ({ requestedAt: new Date().toISOString() }),
    ...(user && {
      getAccount: () => user,
      verifySignInCode: () => ({ customToken: 'token', user }),
    }),
    ...handlers,
  };
}

export function createFakeBackend(server: ServerState): Backend {
  async function sendRequest<Result>(respond: () => Result | Promise<Result>): Promise<Result> {
    if (server.network === 'stalled') return new Promise(() => undefined);
    if (server.network === 'offline') throw new BackendError('any', { reason: 'unreachable' });
    return respond();
  }

  return {
    callFunction: (name, request) =>
      sendRequest(() => {
        server.calls.push({ name, request });
        const handler = getHandlers(server)[name];
        if (!handler) throw new BackendError(name, { reason: 'unreachable' });
        return handler(request);
      }),
    signIn: () => sendRequest(() => undefined),
    signOut: async () => undefined,
    onAuthChange(listener) {
      if (server.network !== 'stalled') listener(server.user?.id);
      return () => undefined;
    },
    downloadImage: () => sendRequest(() => new Uint8Array([1, 2, 3])),
    setEnhancedOptIn: (_userId, enhancedOptIn) =>
      sendRequest(() => {
        server.user &&= { ...server.user, enhancedOptIn };
      }),
    listLicences: () => sendRequest(() => server.licences),
    listSurveyAssignments: () => sendRequest(() => server.surveyAssignments),
    listReminders: () => sendRequest(() => server.reminders),
  };
}
