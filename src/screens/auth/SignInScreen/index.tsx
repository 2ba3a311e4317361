import {Screen} from '../../../components/Screen/Screen';
export const SignInScreen = (): React.ReactElement => <Screen title="SignIn">{null}</Screen>;
