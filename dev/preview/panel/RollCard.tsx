import { kindOfName } from '@hearthroll/contracts';
import { partition } from 'es-toolkit';
import { useStore } from 'zustand';
import { phoneState, setConditions } from '../../stand-ins/browser/phone-state';
import { addToRoll } from '../../stand-ins/browser/photo-library';
import { Card, Choice, Problem, Switch } from './controls';
import { useTask } from './use-task';

async function addFiles(files: File[]) {
  const [media, others] = partition(
    files,
    ({ name, type }) => kindOfName(name) !== undefined || /^(image|video)\//.test(type),
  );
  for (const file of media) await addToRoll('Added', file);
  if (others.length) {
    throw new Error(`Not a photo or a video: ${others.map(({ name }) => name).join(', ')}`);
  }
}

export function RollCard() {
  const { rollCount, access } = useStore(phoneState);
  const { busy, problem, run } = useTask();

  function add(chosen: FileList | null) {
    const files = [...(chosen ?? [])];
    run(() => addFiles(files));
  }

  return (
    <Card title={`Camera roll: ${rollCount} ${rollCount === 1 ? 'item' : 'items'}`}>
      <label
        className="drop"
        onDragOver={(event) => event.preventDefault()}
        onDrop={(event) => {
          event.preventDefault();
          add(event.dataTransfer.files);
        }}
      >
        <strong>{busy ? 'Adding…' : 'Add your own photos and videos'}</strong>
        Choose files, or drop them here
        <input
          type="file"
          multiple
          onChange={({ currentTarget }) => {
            add(currentTarget.files);
            currentTarget.value = '';
          }}
        />
      </label>
      <Problem message={problem} />
      <Choice
        label="Access"
        options={{ full: 'Full', limited: 'Limited', denied: 'Denied', unasked: 'Ask' }}
        value={access.level}
        onChange={(level) => void setConditions({ access: { ...access, level } })}
      />
      <Switch
        label="May read where photos were taken"
        value={access.keepsLocation}
        onChange={(keepsLocation) => void setConditions({ access: { ...access, keepsLocation } })}
      />
    </Card>
  );
}
