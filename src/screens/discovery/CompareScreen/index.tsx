import {Screen} from '../../../components/Screen/Screen';
export const CompareScreen = (): React.ReactElement => <Screen title="Compare">{null}</Screen>;
