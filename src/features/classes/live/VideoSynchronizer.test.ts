import { VideoSynchronizer } from './VideoSynchronizer';
import { FakeVideoPlayer } from '../../../../test/FakeVideoPlayer';

function createSynchronizer(status) {
  const player = new FakeVideoPlayer('/videos/ride.mp4');
  player.setStatus(status);
  return { player, synchronizer: new VideoSynchronizer(player) };
}

test('a pause reaches a player that is buffering', () => {
  const { player, synchronizer } = createSynchronizer('loading');
  const pause = jest.spyOn(player, 'pause');

  synchronizer.synchronize(10, false);

  expect(pause).toHaveBeenCalled();
});

test('a video that keeps falling behind seeks at most every 15 s', () => {
  const { player, synchronizer } = createSynchronizer('readyToPlay');

  const positions = [10, 24, 25].map((elapsedSec) => {
    synchronizer.synchronize(elapsedSec, true);
    return player.currentTime;
  });

  expect(positions).toEqual([10, 10, 25]);
});
