export { useIsFocused as useIsInFront } from '@react-navigation/native';
