import {Screen} from '../../../components/Screen/Screen';
export const CheckoutScreen = (): React.ReactElement => <Screen title="Checkout">{null}</Screen>;
