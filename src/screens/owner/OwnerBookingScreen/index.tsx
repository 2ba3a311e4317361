import {Screen} from '../../../components/Screen/Screen';
export const OwnerBookingScreen = (): React.ReactElement => <Screen title="OwnerBooking">{null}</Screen>;
