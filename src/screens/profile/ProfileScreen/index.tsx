import {Screen} from '../../../components/Screen/Screen';
export const ProfileScreen = (): React.ReactElement => <Screen title="Profile">{null}</Screen>;
