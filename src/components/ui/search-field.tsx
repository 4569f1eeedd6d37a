import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextField, type TextFieldProps } from './text-field';

type SearchFieldProps = TextFieldProps & { value: string; onChangeText: (value: string) => void };

export function SearchField(props: SearchFieldProps) {
  return (
    <TextField
      isLabelHidden
      role="searchbox"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search" size={18} color="muted" />}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            size={18}
            color="muted"
            className="-mr-3"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
