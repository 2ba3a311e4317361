import {Screen} from '../../../components/Screen/Screen';
export const OwnerDashboardScreen = (): React.ReactElement => <Screen title="OwnerDashboard">{null}</Screen>;
