import {Screen} from '../../../components/Screen/Screen';
export const MoveBookingScreen = (): React.ReactElement => <Screen title="MoveBooking">{null}</Screen>;
