import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';

import { cleanDeviceText, MAX_DEVICE_NAME_LENGTH } from './deviceText';

interface RenameDeviceFormProps {
  currentName: string;
  onSubmit: (name: string) => void;
}

export function RenameDeviceForm({ currentName, onSubmit }: RenameDeviceFormProps): ReactElement {
  const [text, setText] = useState(currentName);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const name = cleanDeviceText(text, MAX_DEVICE_NAME_LENGTH);

  function submitName(): void {
    setWasSubmitted(true);
    if (name) onSubmit(name);
  }

  return (
    <>
      <TextField
        label="Name"
        value={text}
        onChangeText={setText}
        error={wasSubmitted && !name ? 'Enter a name.' : undefined}
        maxLength={MAX_DEVICE_NAME_LENGTH}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitName}
      />
      <Button label="Save" onPress={submitName} />
    </>
  );
}
