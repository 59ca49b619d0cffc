import Icon from "./Icon";
import IconButton from "./IconButton";
import TextBox from "./TextBox";

type Props = {
  label: string;
  value: string;
  onChange: (value: string) => void;
};

export default function SearchBox({ label, value, onChange }: Props) {
  return (
    <TextBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search" />}
      trailing={
        value !== "" && (
          <IconButton
            label="Clear search"
            icon="close-circle"
            onPress={() => onChange("")}
          />
        )
      }
    />
  );
}
