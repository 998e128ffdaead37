import type { ComponentProps } from 'react';

import { TextField } from '~/components/ui/TextField';

/** A text field with the keyboard and corrections that suit a web address. */
export function DomainField(props: ComponentProps<typeof TextField>) {
  return (
    <TextField
      inputMode="url"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      {...props}
    />
  );
}
