import {Screen} from '../../../components/Screen/Screen';
export const SlotAlertsScreen = (): React.ReactElement => <Screen title="SlotAlerts">{null}</Screen>;
