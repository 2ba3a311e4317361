import {Screen} from '../../../components/Screen/Screen';
export const DeleteAccountScreen = (): React.ReactElement => <Screen title="DeleteAccount">{null}</Screen>;
