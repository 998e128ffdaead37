import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface ChoiceRowProps {
  role: 'checkbox' | 'radio';
  title: string;
  subtitle?: string | null;
  leading?: ReactNode;
  isChecked: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A row that is one checkbox or radio button. */
export function ChoiceRow({ role, isChecked, isDisabled, onPress, ...rowProps }: ChoiceRowProps) {
  const shapeClassName = role === 'radio' ? 'rounded-full' : 'rounded-lg';
  const fillClassName = isChecked
    ? 'border-foreground bg-foreground'
    : 'border-outline bg-transparent';
  const mark = (
    <View
      className={`h-6 w-6 items-center justify-center border-2 ${shapeClassName} ${fillClassName} ${isDisabled ? 'opacity-30' : 'opacity-100'}`}>
      {isChecked && <Icon icon={Check} size={15} color="surface" strokeWidth={3.2} />}
    </View>
  );
  return (
    <Pressable
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="active:opacity-60">
      <ListRow {...rowProps} trailing={mark} />
    </Pressable>
  );
}
