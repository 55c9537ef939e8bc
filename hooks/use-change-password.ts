import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { PASSWORD_LENGTH } from "@/constants/limits";
import { useAccountScope } from "@/contexts/account-scope-context";
import { useAccount } from "@/hooks/use-account";
import { hasCode, toApiError, type ApiError } from "@/lib/api/errors";
import { validateLength, type LengthError } from "@/lib/text";

type ChangePasswordForm = {
  currentPassword: string;
  setCurrentPassword: (password: string) => void;
  newPassword: string;
  setNewPassword: (password: string) => void;
  currentPasswordError: "required" | "incorrect" | null;
  newPasswordError: LengthError | null;
  /** A failure that belongs to neither field. */
  error: ApiError | null;
  isSaving: boolean;
  /** Resolves to whether the password was changed. */
  submit: () => Promise<boolean>;
};

export function useChangePassword(): ChangePasswordForm {
  const { api } = useAccountScope();
  const { user } = useAccount();
  const [currentPassword, setCurrentPassword] = useState("");
  const [newPassword, setNewPassword] = useState("");
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { error, isPending, mutateAsync, reset } = useMutation({
    mutationFn: () => api.changePassword(user.email, { currentPassword, newPassword }),
  });

  const lengthError = validateLength(newPassword, PASSWORD_LENGTH);
  const isIncorrect = hasCode(error, "incorrect_password");
  const requiredError = hasSubmitted && currentPassword === "" ? "required" : null;

  return {
    currentPassword,
    setCurrentPassword: (password) => {
      setCurrentPassword(password);
      if (error !== null) reset();
    },
    newPassword,
    setNewPassword,
    currentPasswordError: isIncorrect ? "incorrect" : requiredError,
    newPasswordError: hasSubmitted ? lengthError : null,
    error: error === null || isIncorrect ? null : toApiError(error),
    isSaving: isPending,
    submit: async () => {
      setHasSubmitted(true);
      if (isPending || currentPassword === "" || lengthError !== null) return false;
      return mutateAsync().then(
        () => true,
        () => false,
      );
    },
  };
}
