import {Screen} from '../../../components/Screen/Screen';
export const ConfirmationScreen = (): React.ReactElement => <Screen title="Confirmation">{null}</Screen>;
