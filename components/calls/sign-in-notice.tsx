export const SignInNotice = () => null;
