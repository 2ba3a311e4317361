import {Screen} from '../../../components/Screen/Screen';
export const HomeScreen = (): React.ReactElement => <Screen title="Home">{null}</Screen>;
