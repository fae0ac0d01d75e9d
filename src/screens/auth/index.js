import { Routes } from '../../navigation/routes';
import { SignInScreen } from './SignInScreen';
import { VerifyCodeScreen } from './VerifyCodeScreen';

export const authScreens = {
  [Routes.SIGN_IN]: SignInScreen,
  [Routes.VERIFY_CODE]: VerifyCodeScreen,
};
