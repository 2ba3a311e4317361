import {Screen} from '../../../components/Screen/Screen';
export const BookingsScreen = (): React.ReactElement => <Screen title="Bookings">{null}</Screen>;
