import {Screen} from '../../../components/Screen/Screen';
export const OwnerPayoutsScreen = (): React.ReactElement => <Screen title="OwnerPayouts">{null}</Screen>;
