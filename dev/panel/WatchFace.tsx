import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { WatchCommand, WatchReply, WatchWorkout } from '@/features/watch/protocol';
import { colorsByScheme } from '@/theme/colors';

import { PanelButton, PanelText } from './controls';

const TONE_COLORS: Record<string, string> = colorsByScheme.dark;

interface WatchFaceProps {
  reply: WatchReply | null;
  onCommand: (command: WatchCommand) => void;
}

/** Shows the phone's latest reply, with the commands that the watch app offers for it. */
export function WatchFace(props: WatchFaceProps): ReactElement {
  return (
    <View role="group" aria-label="Watch face" style={styles.face}>
      <FaceContent {...props} />
    </View>
  );
}

function FaceContent({ reply, onCommand }: WatchFaceProps): ReactElement | ReactElement[] {
  if (!reply) return <PanelText>Can’t reach your iPhone</PanelText>;
  if ('error' in reply) return <PanelText>{reply.error}</PanelText>;
  if ('workout' in reply) return <WorkoutFace workout={reply.workout} onCommand={onCommand} />;
  if ('options' in reply) {
    return reply.options.map(({ equipment, title }) => (
      <PanelButton
        key={equipment}
        label={title}
        onPress={() => onCommand({ type: 'start', equipment })}
      />
    ));
  }
  const { kind, title, message } = reply.notice;
  return (
    <>
      <Text style={styles.title}>{title}</Text>
      <PanelText>{message}</PanelText>
      <PanelButton
        label={kind === 'progress' ? 'Cancel' : 'OK'}
        onPress={() => onCommand({ type: 'dismiss' })}
      />
    </>
  );
}

function WorkoutFace({
  workout: { id: workoutId, title, time, pauseLabel, canResume, canSave, metrics },
  onCommand,
}: Pick<WatchFaceProps, 'onCommand'> & { workout: WatchWorkout }): ReactElement {
  return (
    <>
      <Text style={styles.title}>{pauseLabel ?? title}</Text>
      <Text style={styles.metric}>{time}</Text>
      {metrics.map(({ label, value, unit, tone }) => (
        <Text key={label} style={[styles.metric, { color: TONE_COLORS[tone] }]}>
          {value} <Text style={styles.unit}>{unit}</Text>
        </Text>
      ))}
      <View style={styles.controls}>
        <PanelButton
          label={canResume ? 'Resume' : 'Pause'}
          onPress={() => onCommand({ type: canResume ? 'resume' : 'pause', workoutId })}
        />
        <PanelButton
          label={canSave ? 'End and save' : 'Discard'}
          onPress={() => onCommand({ type: canSave ? 'end' : 'discard', workoutId })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  face: {
    width: 220,
    minHeight: 250,
    gap: 4,
    padding: 16,
    justifyContent: 'center',
    borderWidth: 4,
    borderRadius: 44,
    borderColor: '#3B3554',
    backgroundColor: '#000000',
  },
  title: { color: '#FFFFFF', fontSize: 15, fontWeight: '700' },
  metric: { color: '#FFFFFF', fontSize: 28, fontWeight: '600', fontVariant: ['tabular-nums'] },
  unit: { fontSize: 13 },
  controls: { flexDirection: 'row', gap: 4 },
});
