import {Screen} from '../../../components/Screen/Screen';
export const SplitCostScreen = (): React.ReactElement => <Screen title="SplitCost">{null}</Screen>;
