import {Screen} from '../../../components/Screen/Screen';
export const ClosureScreen = (): React.ReactElement => <Screen title="Closure">{null}</Screen>;
