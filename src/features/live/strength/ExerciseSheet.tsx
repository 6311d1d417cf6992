import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ChoiceRow } from '@/components/ChoiceRow';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { MAX_EXERCISE_NAME_LENGTH } from '@/features/recording/recorder/limits';
import { normalizeLine } from '@/units/normalizeLine';

interface ExerciseSheetProps {
  exercises: readonly string[];
  selectedExercise: string;
  onSelect: (exercise: string) => void;
  onClose: () => void;
}

export function ExerciseSheet(props: ExerciseSheetProps): ReactElement {
  const { exercises, selectedExercise, onSelect, onClose } = props;
  const [text, setText] = useState('');
  const typedName = normalizeLine(text);
  const query = typedName.toLowerCase();
  const matches = exercises.filter((name) => name.toLowerCase().includes(query));
  const exactMatch = matches.find((name) => name.toLowerCase() === query);

  function select(exercise: string): void {
    onSelect(exercise);
    onClose();
  }

  return (
    <Sheet visible title="Choose an exercise" onClose={onClose}>
      <TextField
        label="Search or add your own"
        placeholder="Lunge, press, curl…"
        maxLength={MAX_EXERCISE_NAME_LENGTH}
        returnKeyType="done"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => typedName && select(exactMatch ?? typedName)}
      />
      <View role="radiogroup" aria-label="Exercise">
        {matches.map((name) => (
          <ChoiceRow
            key={name}
            title={name}
            isSelected={name === selectedExercise}
            onPress={() => select(name)}
          />
        ))}
      </View>
      {typedName !== '' && !exactMatch && (
        <ListRow
          title={`Add “${typedName}”`}
          titleTone="accent"
          leading={<Icon icon={Plus} tone="accent" />}
          trailing={null}
          onPress={() => select(typedName)}
        />
      )}
    </Sheet>
  );
}
