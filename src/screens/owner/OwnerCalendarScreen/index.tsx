import {Screen} from '../../../components/Screen/Screen';
export const OwnerCalendarScreen = (): React.ReactElement => <Screen title="OwnerCalendar">{null}</Screen>;
