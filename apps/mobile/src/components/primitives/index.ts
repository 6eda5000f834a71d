export { Button, type ButtonProps } from "./Button";
export { Icon, type IconName } from "./Icon";
export { IconButton } from "./IconButton";
export { Spinner } from "./Spinner";
export { SwitchIndicator } from "./SwitchIndicator";
export { Text } from "./Text";
export { TextField, type TextFieldProps } from "./TextField";
export { Touchable, type TouchableProps } from "./Touchable";
