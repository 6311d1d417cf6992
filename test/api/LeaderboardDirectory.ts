import type { ClassLeaderboardSummary, Leaderboard } from '@/api/types';
import type { Cancel } from '@/services/clock';
import type { SocketConnector, SocketListener } from '@/services/sockets';

import { HttpError, type HttpRouter } from './HttpRouter';
import type { UserDirectory } from './UserDirectory';

/** An empty distance board of the week in which every test starts. */
function createLeaderboard(overrides: Partial<Leaderboard> = {}): Leaderboard {
  return {
    id: 'distance',
    unit: 'm',
    startsAt: '2027-01-11T00:00:00Z',
    endsAt: '2027-01-18T00:00:00Z',
    entries: [],
    ownEntry: { rank: null, value: 0, nextValue: null },
    ...overrides,
  };
}

/** Serves the boards that a test has set, and their socket. Ranking is left to the real server. */
export class LeaderboardDirectory implements SocketConnector {
  readonly classBoards: ClassLeaderboardSummary[] = [];
  /** The URL of every connection attempt. */
  readonly connectionUrls: string[] = [];
  readonly subscribers = new Set<SocketListener>();
  isRefusingSockets = false;
  private readonly boards = new Map([
    ['distance', createLeaderboard()],
    ['minutes', createLeaderboard({ id: 'minutes', unit: 'min' })],
  ]);

  constructor(
    router: HttpRouter,
    private readonly users: UserDirectory,
  ) {
    router.addRoute('get', '/leaderboards', ({ token }) => {
      users.authenticate(token);
      return this.classBoards;
    });
    router.addRoute('get', '/leaderboards/{board_id}', ({ token, path }) => {
      users.authenticate(token);
      const board = this.boards.get(path.board_id);
      if (!board) throw new HttpError(404, 'not_found');
      return board;
    });
  }

  setBoard(overrides: Partial<Leaderboard>): void {
    const board = createLeaderboard(overrides);
    this.boards.set(board.id, board);
  }

  publishChange(...boardIds: string[]): void {
    const text = JSON.stringify({ type: 'changed', boardIds });
    this.subscribers.forEach((listener) => listener.onMessage(text));
  }

  dropSockets(): void {
    [...this.subscribers].forEach((listener) => listener.onClose());
  }

  connect(url: string, listener: SocketListener): Cancel {
    this.connectionUrls.push(url);
    const timerId = setTimeout(() => {
      if (this.isRefusingSockets) listener.onClose();
      else listener.onOpen((text) => this.subscribe(listener, JSON.parse(text).token));
    });
    return () => {
      clearTimeout(timerId);
      this.subscribers.delete(listener);
    };
  }

  private subscribe(listener: SocketListener, token: string): void {
    try {
      this.users.authenticate(token);
    } catch {
      return listener.onClose();
    }
    this.subscribers.add(listener);
    listener.onMessage(JSON.stringify({ type: 'subscribed' }));
  }
}
