import { type ReactElement, useState } from "react";

import { IconButton } from "@/components/atoms/icon-button";
import { TextField, type TextFieldProps } from "@/components/molecules/text-field";
import { iconSizes } from "@/constants/theme";

export function PasswordField(fieldProps: TextFieldProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isRevealed}
      accessory={
        <IconButton
          icon={isRevealed ? "hide" : "show"}
          label={isRevealed ? "Hide password" : "Show password"}
          iconSize={iconSizes.medium}
          color="textSecondary"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
