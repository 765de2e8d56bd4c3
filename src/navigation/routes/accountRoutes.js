import AccountScreen from '../../screens/Account/AccountScreen';
import SignInCodeScreen from '../../screens/Account/SignInCodeScreen';
import SupportScreen from '../../screens/Account/SupportScreen';

export const accountRoutes = {
  Account: AccountScreen,
  SignInCode: SignInCodeScreen,
  Support: SupportScreen,
};
