import type { ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

interface TouchableProps extends Pick<
  PressableProps,
  | 'role'
  | 'aria-label'
  | 'aria-selected'
  | 'aria-checked'
  | 'aria-busy'
  | 'aria-expanded'
  | 'hitSlop'
> {
  children: ReactNode;
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: the platform's press feedback, clipped to the control's shape. */
export function Touchable({
  children,
  role = 'button',
  onPress,
  ...props
}: TouchableProps): ReactNode {
  return (
    <TouchableRipple borderless role={role} onPress={() => onPress()} {...props}>
      <>{children}</>
    </TouchableRipple>
  );
}
