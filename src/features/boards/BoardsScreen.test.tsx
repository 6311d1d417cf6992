import { act, screen } from '@testing-library/react-native';

import { HttpError } from '../../../test/api/HttpRouter';
import { createTestServices } from '../../../test/createTestServices';
import { createProfile, createWorkout } from '../../../test/factories';
import { pressControl } from '../../../test/interactions';
import { advanceTime, renderApp } from '../../../test/renderApp';

function createEntries(...rows) {
  return rows.map(([rank, displayName, value]) => ({
    rank,
    displayName,
    value,
    isOwn: displayName === 'Sam',
  }));
}

const DISTANCE_BOARD = {
  entries: createEntries(
    [1, 'Marek', 188_000],
    [2, 'Priya', 171_300],
    [2, 'Jo', 171_300],
    [4, 'Ana', 152_200],
  ),
  ownEntry: { rank: 214, value: 14_100, nextValue: 14_500 },
};
const CHANGED_BOARD = { entries: createEntries([1, 'Ana', 200_000]) };

function createClassBoard(classId, title, season = null) {
  return {
    boardId: `class-${classId}`,
    classId,
    title,
    equipment: 'bike',
    durationSec: 1200,
    rankedCount: 1,
    season,
  };
}

function addClassBoards({ leaderboards }) {
  leaderboards.classBoards.push(
    createClassBoard('a', 'Power Intervals', { boardId: 'season-a', title: 'Sprint Series' }),
    createClassBoard('b', 'First Ride'),
  );
  leaderboards.setBoard({ id: 'class-a', unit: 'kJ', entries: createEntries([1, 'Jo', 240]) });
  leaderboards.setBoard({ id: 'class-b', unit: 'kJ', entries: createEntries([1, 'Lee', 90]) });
  leaderboards.setBoard({
    id: 'season-a',
    unit: 'kJ',
    endsAt: '2027-02-15T00:00:00Z',
    entries: createEntries([1, 'Ana', 700]),
  });
}

async function renderBoards({ board = {}, profile = {}, setUpServer = (_) => {}, prepare } = {}) {
  const services = createTestServices();
  services.server.leaderboards.setBoard({ ...DISTANCE_BOARD, ...board });
  setUpServer(services.server);
  await renderApp({
    url: '/boards',
    services,
    profile: createProfile({ leaderboardOptIn: true, ...profile }),
    prepare,
  });
  await advanceTime(100);
  return services;
}

describe('ranking', () => {
  test('shows the podium and the list, with a shared rank for a tie', async () => {
    await renderBoards();
    expect(screen.getAllByLabelText(/^Rank/).map((entry) => entry.props['aria-label'])).toEqual([
      'Rank 2, Priya, 171.3 km',
      'Rank 1, Marek, 188.0 km',
      'Rank 2, Jo, 171.3 km',
      'Rank 4, Ana, 152.2 km',
    ]);
  });

  test('pins the own rank with the gap to the next', async () => {
    await renderBoards();
    expect(screen.getByLabelText('Your rank: 214, 14.1 km. 0.40 km to move up')).toBeOnTheScreen();
  });

  test('names the own entry "You"', async () => {
    await renderBoards({ board: { entries: createEntries([1, 'Sam', 5000]) } });
    expect(screen.getByLabelText('Rank 1, You, 5.00 km')).toBeOnTheScreen();
  });

  test('shows distance in the member’s unit', async () => {
    await renderBoards({ profile: { distanceUnit: 'mi' } });
    expect(screen.getByLabelText('Rank 1, Marek, 116.8 mi')).toBeOnTheScreen();
  });

  test('switches to active minutes', async () => {
    await renderBoards({
      setUpServer: ({ leaderboards }) =>
        leaderboards.setBoard({
          id: 'minutes',
          unit: 'min',
          entries: createEntries([1, 'Jo', 95]),
        }),
    });
    await pressControl('Minutes', 'radio');
    expect(screen.getByLabelText('Rank 1, Jo, 95 min')).toBeOnTheScreen();
  });

  test('shows the reset in local time', async () => {
    await renderBoards({ board: { endsAt: '2027-07-05T00:00:00Z' } });
    expect(screen.getByText(/^This week · Resets Monday at 0?1:00/)).toBeOnTheScreen();
  });

  test('an empty board offers a workout', async () => {
    await renderBoards();
    await pressControl('Minutes', 'radio');
    expect(screen.getByText('No one on this board yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Find a workout' })).toBeOnTheScreen();
  });
});

describe('classes', () => {
  test('switches between the week and the season', async () => {
    await renderBoards({ setUpServer: addClassBoards });
    await pressControl('Classes', 'radio');
    expect(screen.getByLabelText('Rank 1, Jo, 240 kJ')).toBeOnTheScreen();
    await pressControl('Sprint Series');
    expect(screen.getByLabelText('Rank 1, Ana, 700 kJ')).toBeOnTheScreen();
  });

  test('a chosen class without a season shows its week', async () => {
    await renderBoards({ setUpServer: addClassBoards });
    await pressControl('Classes', 'radio');
    await pressControl('Sprint Series');
    await pressControl('Class: Power Intervals');
    await pressControl('First Ride', 'radio');
    expect(screen.getByLabelText('Rank 1, Lee, 90 kJ')).toBeOnTheScreen();
  });

  test('opens on the class that the member took last', async () => {
    await renderBoards({
      setUpServer: addClassBoards,
      prepare: (account) => account.workouts.save(createWorkout({ classId: 'b' }), []),
    });
    await pressControl('Classes', 'radio');
    expect(screen.getByRole('button', { name: 'Class: First Ride' })).toBeOnTheScreen();
  });

  test('says when no class has a board', async () => {
    await renderBoards();
    await pressControl('Classes', 'radio');
    expect(screen.getByText('No class boards yet')).toBeOnTheScreen();
  });
});

describe('opted out', () => {
  const optedOut = {
    profile: { leaderboardOptIn: false },
    board: { ownEntry: { rank: null, value: 14_100, nextValue: null } },
  };

  test('shows the own total without a rank', async () => {
    await renderBoards(optedOut);
    expect(screen.getByLabelText('Your total: 14.1 km. Only you see this')).toBeOnTheScreen();
  });

  test('joining saves the opt-in and loads the rank', async () => {
    const { server } = await renderBoards(optedOut);
    server.leaderboards.setBoard(DISTANCE_BOARD);
    await pressControl('Join');
    await pressControl('Join the boards');
    expect(server.users.signIn('sam@homestretch.test').user.profile.leaderboardOptIn).toBe(true);
    expect(screen.getByLabelText(/^Your rank: 214/)).toBeOnTheScreen();
  });

  test('"Not now" changes nothing', async () => {
    const { server } = await renderBoards(optedOut);
    await pressControl('Join');
    await pressControl('Not now');
    expect(server.requests).not.toContain('PUT /me');
  });
});

describe('loading and offline', () => {
  test('shows a skeleton until the board arrives', async () => {
    await renderBoards({
      setUpServer: (server) =>
        server.addRoute('get', '/leaderboards/{board_id}', () => new Promise(() => {})),
    });
    expect(screen.getByLabelText('Loading the board')).toBeOnTheScreen();
  });

  test('a failed first load can be retried', async () => {
    const { server } = await renderBoards({
      setUpServer: (server) => (server.getFault = () => new HttpError(503, 'service_unavailable')),
    });
    expect(screen.getByText('We couldn’t load this board')).toBeOnTheScreen();
    server.getFault = () => undefined;
    await pressControl('Try again');
    expect(screen.getByLabelText(/^Rank 1, Marek/)).toBeOnTheScreen();
  });

  test('shows the cached board with the offline banner after a relaunch', async () => {
    const services = await renderBoards();
    await advanceTime(2_000);
    screen.unmount();
    services.network.setOnline(false);
    await renderApp({ url: '/boards', services, signIn: false });
    await advanceTime(100);
    expect(screen.getByLabelText(/^Rank 1, Marek/)).toBeOnTheScreen();
    expect(screen.getByText(/^You’re offline. Last updated: Today, 0?9:00/)).toBeOnTheScreen();
  });

  test('the banner follows the network, and missed changes load on reconnection', async () => {
    const { network, server } = await renderBoards();
    act(() => network.setOnline(false));
    await advanceTime(100);
    expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();

    server.leaderboards.setBoard(CHANGED_BOARD);
    act(() => network.setOnline(true));
    await advanceTime(100);
    expect(screen.queryByText(/^You’re offline/)).not.toBeOnTheScreen();
    expect(screen.getByLabelText(/^Rank 1, Ana/)).toBeOnTheScreen();
  });

  test('a cached board of an earlier week is not called this week', async () => {
    await renderBoards({ board: { endsAt: '2027-01-11T00:00:00Z' } });
    expect(screen.getByText(/^Week ended/)).toBeOnTheScreen();
  });
});

describe('live updates', () => {
  test('a reported change updates the open board', async () => {
    const { leaderboards } = (await renderBoards()).server;
    leaderboards.setBoard(CHANGED_BOARD);
    leaderboards.publishChange('distance');
    await advanceTime(100);
    expect(screen.getByLabelText('Rank 1, Ana, 200.0 km')).toBeOnTheScreen();
  });

  test('a change to another board causes no request', async () => {
    const { server } = await renderBoards();
    server.requests.length = 0;
    server.leaderboards.publishChange('minutes');
    await advanceTime(100);
    expect(server.requests).toEqual([]);
  });

  test('the socket is open only while the tab is', async () => {
    const { subscribers } = (await renderBoards()).server.leaderboards;
    await pressControl('Devices', 'tab');
    expect(subscribers.size).toBe(0);
    await pressControl('Boards', 'tab');
    expect(subscribers.size).toBe(1);
  });

  test('without a socket the board still updates once a minute', async () => {
    const { server } = await renderBoards({
      setUpServer: ({ leaderboards }) => (leaderboards.isRefusingSockets = true),
    });
    server.leaderboards.setBoard(CHANGED_BOARD);
    await advanceTime(60_000);
    expect(screen.getByLabelText(/^Rank 1, Ana/)).toBeOnTheScreen();
  });

  test('the open board empties at the weekly reset', async () => {
    const { server } = await renderBoards();
    await pressControl('Devices', 'tab');
    jest.setSystemTime(new Date('2027-01-17T23:59:50Z'));
    await pressControl('Boards', 'tab');
    server.leaderboards.setBoard({ endsAt: '2027-01-25T00:00:00Z' });
    await advanceTime(13_000);
    expect(screen.getByText('No one on this board yet')).toBeOnTheScreen();
  });
});
