import {Screen} from '../../../components/Screen/Screen';
export const TurfDetailScreen = (): React.ReactElement => <Screen title="TurfDetail">{null}</Screen>;
