import TextField from './TextField';

export default function NotesField() {
  return <TextField name="notes" label="Notes (optional)" multiline />;
}
