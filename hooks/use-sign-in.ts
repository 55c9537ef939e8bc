import { useState } from "react";

import { toApiError, type ApiError } from "@/lib/api/errors";
import { useStoreDispatch, useStoreSelector } from "@/store/hooks";
import { signIn, type Credentials } from "@/store/thunks/sign-in";

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+$/;

type SignInMethod = Credentials["method"];

type SignInForm = {
  email: string;
  setEmail: (email: string) => void;
  password: string;
  setPassword: (password: string) => void;
  emailError: "required" | "invalid" | null;
  passwordError: "required" | null;
  /** Why the last attempt failed. Closing the single sign-on browser is not an error. */
  error: ApiError | null;
  /** Why the user was signed out, or refused. */
  notice: "expired" | "suspended" | null;
  pendingMethod: SignInMethod | null;
  signInWithPassword: () => void;
  signInWithSso: () => void;
};

export function useSignIn(): SignInForm {
  const dispatch = useStoreDispatch();
  const { signOutReason, expiredEmail } = useStoreSelector((state) => state.session);
  const [email, setEmail] = useState(expiredEmail);
  const [password, setPassword] = useState("");
  const [emailError, setEmailError] = useState<SignInForm["emailError"]>(null);
  const [passwordError, setPasswordError] = useState<SignInForm["passwordError"]>(null);
  const [error, setError] = useState<ApiError | null>(null);
  const [pendingMethod, setPendingMethod] = useState<SignInMethod | null>(null);

  function submitForm(method: SignInMethod): void {
    if (pendingMethod !== null) return;
    const trimmedEmail = email.trim();
    const nextEmailError = validateEmail(trimmedEmail);
    const isPasswordMissing = method === "password" && password === "";
    setEmailError(nextEmailError);
    setPasswordError(isPasswordMissing ? "required" : null);
    setError(null);
    if (nextEmailError !== null || isPasswordMissing) return;

    setPendingMethod(method);
    dispatch(signIn({ method, email: trimmedEmail, password }))
      .catch((cause: unknown) => setError(toApiError(cause)))
      .finally(() => setPendingMethod(null));
  }

  return {
    email,
    setEmail: (text) => {
      setEmail(text);
      setEmailError(null);
      setError(null);
    },
    password,
    setPassword: (text) => {
      setPassword(text);
      setPasswordError(null);
      setError(null);
    },
    emailError,
    passwordError,
    error,
    notice: signOutReason === "requested" ? null : signOutReason,
    pendingMethod,
    signInWithPassword: () => submitForm("password"),
    signInWithSso: () => submitForm("sso"),
  };
}

function validateEmail(email: string): SignInForm["emailError"] {
  if (email === "") return "required";
  return EMAIL_PATTERN.test(email) ? null : "invalid";
}
