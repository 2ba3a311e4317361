import {Screen} from '../../../components/Screen/Screen';
export const BookingDetailScreen = (): React.ReactElement => <Screen title="BookingDetail">{null}</Screen>;
