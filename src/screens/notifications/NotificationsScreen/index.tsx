import {Screen} from '../../../components/Screen/Screen';
export const NotificationsScreen = (): React.ReactElement => <Screen title="Notifications">{null}</Screen>;
