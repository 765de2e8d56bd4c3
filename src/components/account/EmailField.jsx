import TextField from '../form/TextField';

export default function EmailField(props) {
  return (
    <TextField
      name="email"
      label="Email"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
