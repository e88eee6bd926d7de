export { Button, type ButtonProps } from './Button';
export * from './haptics';
export { Icon, type IconName } from './Icon';
export { IconButton } from './IconButton';
export { PressableScale } from './PressableScale';
export { Text, type TextColor, type TextProps } from './Text';
